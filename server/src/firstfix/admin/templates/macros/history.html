{% import "macros/ui.html" as ui %}

{% set ACTION_STYLES = {
  "insert": ("added", "success", "plus"),
  "update": ("changed", "info", "pen"),
  "delete": ("removed", "danger", "minus"),
} %}

{% macro display_value(value) %}{{ value if value is string else value | format_time }}{% endmacro %}

{% macro change_list(changes) %}
  <dl class="changes">
    {% for change in changes if change.old_value or change.new_value %}
      <dt>{{ change.label }}</dt>
      <dd>
        {% if change.old_value == change.new_value %}
          Changed; the value is not kept
        {% else %}
          {% if change.old_value %}<del>{{ display_value(change.old_value) }}</del>{% endif %}
          {{ "→" if change.old_value and change.new_value }}
          {{ display_value(change.new_value) }}
        {% endif %}
      </dd>
    {% endfor %}
  </dl>
{% endmacro %}

{% macro history_entries(entries, links_orders=false) %}
  {% for entry in entries %}
    {% set event = entry.event %}
    {% set verb, tone, icon_name = ACTION_STYLES[event.action] %}
    <article class="entry">
      <span class="icon-tile tone-{{ tone }}">{{ ui.icon(icon_name) }}</span>
      <div>
        <strong class="text-break">{{ TABLE_LABELS[event.table_name] }} {{ entry.record_name or "" }} {{ verb }}</strong>
        {% if links_orders and entry.order_number %}
          · <a href="/admin/orders/{{ event.work_order_id }}">{{ entry.order_number }}</a>
        {% endif %}
        <div class="muted">
          {{ event.occurred_at | format_time }} · {{ ACTOR_LABELS[event.actor_type] }}
          {% if event.actor_id %}
            · <a href="/admin/audit-event/list?actor_id={{ event.actor_id }}">{{ event.actor_name }}</a>
          {% endif %}
        </div>
        {% if event.action == "update" %}
          {{ change_list(entry.changes) }}
        {% else %}
          <details><summary class="muted">Values</summary>{{ change_list(entry.changes) }}</details>
        {% endif %}
      </div>
    </article>
  {% else %}
    <div class="card-body muted">No changes are on record.</div>
  {% endfor %}
{% endmacro %}
