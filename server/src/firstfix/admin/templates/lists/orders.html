{% extends "list.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/tables.html" as tables with context %}

{% block actions %}
  {% if pagination.count %}
    {{ ui.link_button("Export list", "/admin/exports/orders.xlsx?" ~ request.url.query, "file-excel") }}
    {{ ui.link_button("Export archive", "/admin/exports/orders.zip?" ~ request.url.query, "file-zipper") }}
  {% endif %}
  {{ ui.link_button("Import", "/admin/imports/orders", "file-import") }}
  {{ super() }}
{% endblock %}

{% block filters %}
  <form class="card-body filters">
    {{ forms.filter_input(request, "search", "Search", "search") }}
    {{ forms.filter_select(request, "status", "Status", zip(STATUS_BADGES, STATUS_BADGES.values() | map("first") | list)) }}
    {{ forms.filter_select(request, "assignee_id", "Installer", assignees) }}
    {{ forms.filter_select(request, "company_id", "Company", companies) }}
    {{ forms.filter_input(request, "first_date", "From", "date") }}
    {{ forms.filter_input(request, "last_date", "To", "date") }}
    {{ forms.hidden_filters(request, "vehicle_id") }}
    <div class="inline">
      <button class="btn">{{ ui.icon("filter") }}Filter</button>
      {{ forms.filter_checkbox(request, "needs_review", "Needs review") }}
      {{ forms.filter_checkbox(request, "is_overdue", "Overdue") }}
      {% if request.query_params.get("vehicle_id") %}{{ ui.pill("One vehicle", "info", "truck") }}{% endif %}
      {% if is_filtered %}<a href="{{ request.url.path }}">Clear filters</a>{% endif %}
    </div>
  </form>
{% endblock %}

{% block empty %}
  {{ ui.empty_state("clipboard-list", "No orders yet", "Create one, or import a customer's spreadsheet.") }}
{% endblock %}

{% block rows %}{{ tables.order_table(pagination.rows) }}{% endblock %}
