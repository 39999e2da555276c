{% extends "list.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/tables.html" as tables with context %}

{% set search_hint = "IMEI or serial number" %}

{% block actions %}
  {{ ui.link_button("Import", "/admin/imports/devices", "file-import") }}
  {{ super() }}
{% endblock %}

{% block empty %}
  {{ ui.empty_state("microchip", "No devices yet", "Import your supplier's list, or add one by hand.") }}
{% endblock %}

{% block rows %}{{ tables.device_table(pagination.rows) }}{% endblock %}
