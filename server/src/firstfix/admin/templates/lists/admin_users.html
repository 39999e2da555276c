{% extends "list.html" %}
{% import "macros/ui.html" as ui %}

{% set search_hint = "Name or e-mail" %}

{% block rows %}
  {% call ui.table(["Name", "E-mail", "Status"]) %}
    {% for user in pagination.rows %}
      <tr>
        <td><a class="fw-bold" href="/admin/admin-user/edit/{{ user.id }}">{{ user.display_name }}</a></td>
        <td>{{ user.email }}</td>
        <td>{{ ui.active_pill(user.is_active, "Deactivated") }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
