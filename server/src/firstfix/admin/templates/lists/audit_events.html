{% extends "list.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% from "macros/history.html" import history_entries with context %}

{% set newest_url = request.url.remove_query_params(["before_id", "after_id", "page"]) %}

{% block title %}Audit trail{% endblock %}

{% block filters %}
  <form class="card-body inline align-items-end gap-3">
    {{ forms.filter_select(request, "table_name", "Kind of record", TABLE_LABELS | dictsort(by="value")) }}
    {{ forms.hidden_filters(request, "record_id", "work_order_id", "actor_id") }}
    <div class="inline gap-3">
      <button class="btn">{{ ui.icon("filter") }}Filter</button>
      {% if newest_url.query %}<a href="{{ request.url.path }}">Show every change</a>{% endif %}
    </div>
  </form>
{% endblock %}

{% block empty %}
  {{ ui.empty_state("clock-rotate-left", "No changes yet", "Every change to a record appears here.") }}
{% endblock %}

{% block rows %}{{ history_entries(pagination.rows, links_orders=true) }}{% endblock %}

{% block footer %}
  {% set newest_event, oldest_event = pagination.rows[0].event, pagination.rows[-1].event %}
  <span class="muted">{{ pagination.count | format_count("change") }} on this page</span>
  <nav class="inline" aria-label="Pages">
    {% if pagination.has_newer %}
      <a class="btn btn-sm" href="{{ newest_url.include_query_params(after_id=newest_event.id) }}">Newer</a>
    {% endif %}
    {% if pagination.has_older %}
      <a class="btn btn-sm" href="{{ newest_url.include_query_params(before_id=oldest_event.id) }}">Older</a>
    {% endif %}
  </nav>
{% endblock %}
