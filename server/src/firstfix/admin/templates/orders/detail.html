{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% from "macros/history.html" import history_entries with context %}

{% set order_url = "/admin/orders/" ~ order.id %}
{% set is_editable = not order.is_completed and not order.cancelled_at %}

{% block title %}{{ order.number }}{% endblock %}

{% block subtitle %}{{ ui.pill(*STATUS_BADGES[order.status]) }}{% endblock %}

{% block actions %}
  {% if is_editable %}
    {% call ui.confirm_button("Cancel order", order_url ~ "/cancel", "Cancel " ~ order.number ~ "?", "tone-danger") %}
      {{ order.assignee.display_name }} is told at the next sync. Work that is already done is kept. This cannot be undone.
    {% endcall %}
    {{ ui.link_button("Edit, assign or reschedule", "/admin/work-order/edit/" ~ order.id, "pen", is_primary=true) }}
  {% elif order.is_completed %}
    {{ ui.link_button("Download report", order_url ~ "/report", "file-pdf", is_primary=not order.failure_reason) }}
  {% endif %}
{% endblock %}

{% block content %}
  {% include "orders/review.html" %}
  {% if order.failure_reason %}{% include "orders/failure.html" %}{% endif %}
  <section class="hero">
    <h2 class="inline gap-3">{{ ui.plate(order.vehicle) }} {{ order.vehicle.make }} {{ order.vehicle.model }}</h2>
    <dl class="facts">
      {{ ui.fact("Company", order.company.name) }}
      {{ ui.fact("Carrier", order.carrier and order.carrier.name) }}
      {{ ui.fact("VIN", order.vehicle.vin) }}
      {{ ui.fact("Job", WORK_ORDER_TYPE_LABELS[guide.work_order_type]) }}
      {{ ui.fact("Kit", ui.link(guide.name ~ ", revision " ~ guide.revision, "/admin/guides/" ~ guide.id)) }}
      {{ ui.fact("Installer", order.assignee.display_name) }}
      {{ ui.fact("Scheduled for", order.scheduled_at | format_time or "Not scheduled") }}
      {{ ui.fact("Started", order.started_at | format_time) }}
      {{ ui.fact("Cancelled", order.cancelled_at | format_time) }}
      {{ ui.fact("Customer's reference", order.external_ref) }}
      {{ ui.fact("Site", order.site_address) }}
    </dl>
    {% if order.instructions %}<dl class="facts d-block mt-3">{{ ui.fact("Instructions", order.instructions) }}</dl>{% endif %}
  </section>
  <div class="columns">
    <div class="stack">
      {% include "orders/steps.html" %}
      {% include "orders/photos.html" %}
      {% include "orders/diagnostics.html" %}
      {% include "orders/commands.html" %}
      {% call ui.card("History", ui.link("Show all", "/admin/audit-event/list?work_order_id=" ~ order.id)) %}
        {{ history_entries(history) }}
      {% endcall %}
    </div>
    <div class="stack">
      {% include "orders/completion.html" %}
      {% include "orders/trackers.html" %}
      {% include "orders/notes.html" %}
      {% include "orders/documents.html" %}
    </div>
  </div>
{% endblock %}
