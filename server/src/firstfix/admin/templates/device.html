{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% from "macros/history.html" import history_entries with context %}

{% block title %}{{ device.model }}{% endblock %}

{% block subtitle %}
  {% if not state or state.connection == "never_connected" %}
    {{ ui.pill("Never connected", "neutral", "circle-minus") }}
  {% elif state.connection == "online" %}
    {{ ui.pill("Online", "success", "tower-broadcast") }}
  {% else %}
    {{ ui.pill("Offline", "neutral", "circle-minus") }}
  {% endif %}
{% endblock %}

{% block actions %}{{ ui.link_button("Edit", "/admin/device/edit/" ~ device.id, "pen") }}{% endblock %}

{% block content %}
  <section class="hero">
    <h2 class="identifier">{{ device.imei }}</h2>
    <dl class="facts">
      {{ ui.fact("Serial number", device.serial) }}
      {{ ui.fact("Firmware", device.firmware or "Not reported") }}
      {{ ui.fact("Vehicle", ui.plate(device.vehicle) if device.vehicle else "Not fitted") }}
      {{ ui.fact("Company", device.company and device.company.name) }}
      {{ ui.fact("SIM phone number", device.sim_phone_number) }}
      {{ ui.fact("ICCID", device.iccid) }}
      {{ ui.fact("Last heard from", state and state.last_seen_at | format_time) }}
    </dl>
  </section>

  {% call ui.card("Vehicles") %}
    {% if links %}
      {% call ui.table(["Vehicle", "Company", "From", "Until", "Order"]) %}
        {% for link, vehicle, order in links %}
          <tr>
            <td>{{ ui.plate(vehicle) }} <span class="muted ms-2">{{ vehicle.make }} {{ vehicle.model }}</span></td>
            <td>{{ vehicle.company.name }}</td>
            <td>{{ link.linked_at | format_time }}</td>
            <td>{{ end_times_by_link_id.get(link.id, link.unlinked_at) | format_time if link.unlinked_at else ui.pill("Fitted now", "success", "link") }}</td>
            <td><a href="/admin/orders/{{ order.id }}">{{ order.number }}</a></td>
          </tr>
        {% endfor %}
      {% endcall %}
    {% else %}
      <div class="card-body muted">No order has fitted this tracker yet.</div>
    {% endif %}
  {% endcall %}

  {% if removals %}
    {% call ui.card("Removals") %}
      {% call ui.table(["Vehicle", "Removed", "Where it went", "Order"]) %}
        {% for removal, order in removals %}
          <tr>
            <td>{{ ui.plate(order.vehicle) }}</td>
            <td>{{ removal.removed_at | format_time }}</td>
            <td>{{ DISPOSITION_LABELS[removal.disposition] }}</td>
            <td><a href="/admin/orders/{{ order.id }}">{{ order.number }}</a></td>
          </tr>
        {% endfor %}
      {% endcall %}
    {% endcall %}
  {% endif %}

  {% call ui.card("History", ui.link("Show all", "/admin/audit-event/list?record_id=" ~ device.id)) %}
    {{ history_entries(history) }}
  {% endcall %}
{% endblock %}
