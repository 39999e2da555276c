{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/tables.html" as tables with context %}

{% set list_url = "/admin/work-order/list" %}
{% set today_url = list_url ~ "?first_date=" ~ today ~ "&last_date=" ~ today %}
{% set SETUP_STEPS = [
  ("installer_profile", "Enter your company's name, logo and time zone", "/admin/settings"),
  ("users", "Create a technician's account", "/admin/user/create"),
  ("devices", "Import your trackers", "/admin/imports/devices"),
  ("companies", "Add a customer", "/admin/company/create"),
  ("work_orders", "Create the first order", "/admin/work-order/create"),
] %}

{% macro tile(count, url, label, tone, icon_name) %}
  <a class="card tile tone-{{ tone }}" href="{{ url }}">
    <span class="icon-tile">{{ ui.icon(icon_name) }}</span>
    <span><strong>{{ count | format_count }}</strong>{{ label }}</span>
  </a>
{% endmacro %}

{% block title %}Today{% endblock %}
{% block subtitle %}<span class="muted">{{ today.strftime("%A") }} {{ today.day }} {{ today.strftime("%B %Y") }}</span>{% endblock %}
{% block actions %}{{ ui.link_button("New order", "/admin/work-order/create", "plus", is_primary=true) }}{% endblock %}

{% block content %}
  {% if not setup.work_orders %}
    {% call ui.card("Get started") %}
      {% for table_name, label, url in SETUP_STEPS %}
        <div class="entry align-items-center">
          <span class="icon-tile tone-{{ 'success' if setup[table_name] else 'accent' }}">{{ loop.index }}</span>
          <a class="fw-bold" href="{{ url }}">{{ label }}</a>
          {{ ui.pill("Done", "success", "check") if setup[table_name] }}
        </div>
      {% endfor %}
    {% endcall %}
  {% else %}
    <div class="tiles">
      {% for status in ["open", "in_progress", "completed"] %}
        {{ tile(counts_by_status[status], today_url ~ "&status=" ~ status, *STATUS_BADGES[status]) }}
      {% endfor %}
      {{ tile(overdue_count, list_url ~ "?is_overdue=true", "Overdue", "violet", "hourglass-end") }}
      {{ tile(review_count, list_url ~ "?needs_review=true", "To review", "danger", "flag") }}
    </div>

    {% call ui.card("Needs review", review_count and ui.link("Show all", list_url ~ "?needs_review=true") or "") %}
      {% if review_orders %}
        {{ tables.order_table(review_orders) }}
      {% else %}
        <div class="card-body muted">Nothing needs your review.</div>
      {% endif %}
    {% endcall %}

    {% if today_orders %}
      {% call ui.card("Today by installer") %}
        {% call ui.table(["Installer"] + STATUS_BADGES.values() | map("first") | list) %}
          {% for assignee, counts in counts_by_assignee.items() %}
            <tr>
              <td><a class="fw-bold" href="{{ today_url }}&amp;assignee_id={{ assignee.id }}">{{ assignee.display_name }}</a></td>
              {% for status, (_, tone, icon_name) in STATUS_BADGES.items() %}
                <td class="muted">{{ ui.pill(counts[status], tone, icon_name) if counts[status] else "–" }}</td>
              {% endfor %}
            </tr>
          {% endfor %}
        {% endcall %}
      {% endcall %}
      {% call ui.card("Today's orders", ui.link("Show all", today_url)) %}{{ tables.order_table(today_orders) }}{% endcall %}
    {% else %}
      <div class="card">{{ ui.empty_state("calendar-day", "No orders today", ui.link("Show all orders", list_url)) }}</div>
    {% endif %}
  {% endif %}
{% endblock %}
