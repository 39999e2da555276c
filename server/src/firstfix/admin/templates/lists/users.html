{% extends "list.html" %}
{% import "macros/ui.html" as ui %}

{% set search_hint = "Name or e-mail" %}

{% block empty %}
  {{ ui.empty_state("helmet-safety", "No app users yet", "Create an account for each technician and self-installer.") }}
{% endblock %}

{% block rows %}
  {% call ui.table(["Name", "E-mail", "Role", "Company", "Status", ""]) %}
    {% for user in pagination.rows %}
      <tr>
        <td><a class="fw-bold" href="/admin/user/edit/{{ user.id }}">{{ user.display_name }}</a></td>
        <td>{{ user.email }}</td>
        <td>
          {{ ROLE_LABELS[user.role] }}
          {% if user.is_self_installer and not user.feature_self_install %}<div class="muted">Self-install is off</div>{% endif %}
        </td>
        <td>{{ user.company.name if user.company }}</td>
        <td>{{ ui.active_pill(user.is_active, "Deactivated") }}</td>
        <td class="text-end"><a href="/admin/work-order/list?assignee_id={{ user.id }}">Orders</a></td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
