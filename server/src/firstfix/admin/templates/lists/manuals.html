{% extends "list.html" %}
{% import "macros/ui.html" as ui %}

{% set search_hint = "Title" %}

{% block empty %}
  {{ ui.empty_state("book", "No manuals yet", "Upload the makers' manuals, and technicians can attach them to their orders.") }}
{% endblock %}

{% block rows %}
  {% call ui.table(["Title", "Device models", "Size", "Status", ""]) %}
    {% for manual in pagination.rows %}
      <tr>
        <td><a class="fw-bold" href="/admin/library-document/edit/{{ manual.id }}">{{ manual.title }}</a></td>
        <td>{{ manual.device_models | join(", ") }}</td>
        <td>{{ manual.size_bytes | filesizeformat }}</td>
        <td>{{ ui.active_pill(manual.is_active, "Withdrawn") }}</td>
        <td class="text-end"><a href="/admin/manuals/{{ manual.id }}">Download</a></td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
