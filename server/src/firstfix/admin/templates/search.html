{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/tables.html" as tables with context %}

{% macro list_link(results, identity) %}
  {%- if results | length == max_result_count %}
    {{- ui.link("Show all", "/admin/" ~ identity ~ "/list?" ~ {"search": search} | urlencode) }}
  {%- endif %}
{%- endmacro %}

{% block title %}Results for “{{ search }}”{% endblock %}

{% block content %}
  {% if orders %}
    {% call ui.card("Orders", list_link(orders, "work-order")) %}{{ tables.order_table(orders) }}{% endcall %}
  {% endif %}
  {% if devices %}
    {% call ui.card("Devices", list_link(devices, "device")) %}{{ tables.device_table(devices) }}{% endcall %}
  {% endif %}
  {% if not orders and not devices %}
    <div class="card">
      {{ ui.empty_state("magnifying-glass", "Nothing matches", "Type a whole order number or verification code, or at least three characters of a plate, VIN, IMEI or serial number.") }}
    </div>
  {% endif %}
{% endblock %}
