{% extends "list.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% from "macros/history.html" import history_entries with context %}

{% block title %}Audit trail{% endblock %}

{% block filters %}
  <form class="card-body inline align-items-end gap-3">
    {{ forms.filter_select(request, "table_name", "Kind of record", TABLE_LABELS | dictsort(by="value")) }}
    {{ forms.hidden_filters(request, "record_id", "work_order_id", "actor_id") }}
    <div class="inline gap-3">
      <button class="btn">{{ ui.icon("filter") }}Filter</button>
      {% if is_filtered %}<a href="{{ request.url.path }}">Show every change</a>{% endif %}
    </div>
  </form>
{% endblock %}

{% block empty %}
  {{ ui.empty_state("clock-rotate-left", "No changes yet", "Every change to a record appears here.") }}
{% endblock %}

{% block rows %}{{ history_entries(pagination.rows, links_orders=true) }}{% endblock %}
