{% extends "list.html" %}
{% import "macros/ui.html" as ui %}

{% set search_hint = "Company or contact" %}

{% block empty %}
  {{ ui.empty_state("building", "No companies yet", "Add the customers and carriers whose vehicles you equip.") }}
{% endblock %}

{% block rows %}
  {% call ui.table(["Name", "Type", "Contact", "Fleet platform", ""]) %}
    {% for company in pagination.rows %}
      <tr>
        <td><a class="fw-bold" href="/admin/company/edit/{{ company.id }}">{{ company.name }}</a></td>
        <td>{{ company.type | capitalize }}</td>
        <td>{{ company.contact_name }}<div class="muted">{{ company.contact_phone }}</div></td>
        <td class="identifier">{{ company.fleet_platform_address or "" }}</td>
        <td class="text-end"><a href="/admin/work-order/list?company_id={{ company.id }}">Orders</a></td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
