{% extends "list.html" %}
{% import "macros/ui.html" as ui %}

{% set search_hint = "Plate or VIN" %}

{% block empty %}
  {{ ui.empty_state("truck", "No vehicles yet", "A new order adds its vehicle by itself.") }}
{% endblock %}

{% block rows %}
  {% call ui.table(["Plate", "Make and model", "VIN", "Company", ""]) %}
    {% for vehicle in pagination.rows %}
      <tr>
        <td>{{ ui.plate(vehicle) }}</td>
        <td>{{ vehicle.make }} {{ vehicle.model }}</td>
        <td class="identifier">{{ vehicle.vin or "" }}</td>
        <td>{{ vehicle.company.name }}</td>
        <td class="text-end text-nowrap">
          <a class="me-3" href="/admin/vehicle/edit/{{ vehicle.id }}">Edit</a>
          <a href="/admin/work-order/list?vehicle_id={{ vehicle.id }}">Orders</a>
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endblock %}
