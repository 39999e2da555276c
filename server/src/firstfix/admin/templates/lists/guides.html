{% extends "list.html" %}
{% import "macros/ui.html" as ui %}

{% block filters %}{% endblock %}

{% block actions %}
  {{ ui.link_button("Upload a guide", "/admin/guides/upload", "upload", is_primary=true) }}
{% endblock %}

{% block empty %}
  {{ ui.empty_state("list-check", "No guides yet", "Upload a guide to offer it as a kit.") }}
{% endblock %}

{% block rows %}
  {% call ui.table(["Guide", "Device models", "Steps", "Duration", "Self-install", "Revision"]) %}
    {% for guide in pagination.rows %}
      <tr>
        <td>
          <a class="inline flex-nowrap gap-3 fw-bold" href="/admin/guides/{{ guide.id }}">
            <span class="icon-tile tone-accent">{{ ui.icon(guide.icon) }}</span>{{ guide.name }}
          </a>
        </td>
        <td>{{ guide.applies_to_models | join(", ") }}</td>
        <td>{{ guide.steps | length }}</td>
        <td>{{ guide.estimated_minutes }} min</td>
        <td>{{ "Allowed" if guide.self_install_allowed else "No" }}</td>
        <td>{{ guide.revision }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
