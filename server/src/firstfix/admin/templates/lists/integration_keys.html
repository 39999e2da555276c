{% extends "list.html" %}
{% import "macros/ui.html" as ui %}

{% block filters %}{% endblock %}

{% block empty %}
  {{ ui.empty_state("key", "No API keys yet", "A fleet platform needs one to report its trackers to FirstFix.") }}
{% endblock %}

{% block rows %}
  {% call ui.table(["Name", "Reaches", "Created", "Status", ""]) %}
    {% for key in pagination.rows %}
      <tr>
        <td class="fw-bold">{{ key.name }}</td>
        <td>{{ key.company.name if key.company else "All companies" }}</td>
        <td>{{ key.created_at | format_time }}</td>
        <td>{{ ui.active_pill(not key.revoked_at, "Revoked") }}</td>
        <td class="text-end">
          {% if not key.revoked_at %}
            {% call ui.confirm_button("Revoke", "/admin/integration-keys/" ~ key.id ~ "/revoke", "Revoke this key?", "btn-sm tone-danger") %}
              {{ key.name }} loses its access at once. This cannot be undone.
            {% endcall %}
          {% endif %}
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
