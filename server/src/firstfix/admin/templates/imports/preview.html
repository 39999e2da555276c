{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% from "imports/messages.html" import message_table %}

{% set badges = {
  "new": ("New", "success", "plus"),
  "changed": ("Changed", "accent", "pen"),
  "unchanged": ("Unchanged", "neutral", "equals"),
} %}
{% set max_name_count = 30 %}
{% set write_count = result.counts["new"] + result.counts["changed"] %}

{% block title %}Import {{ kind }}{% endblock %}
{% block subtitle %}{{ ui.pill("Preview", "accent", "eye") }}{% endblock %}

{% block actions %}
  <a class="btn" href="/admin/imports/{{ kind }}">Upload again</a>
  {% if write_count %}
    <form method="post" action="/admin/imports/{{ kind }}/{{ upload_id }}">
      <button class="btn btn-primary">Import {{ write_count | format_count(kind.removesuffix("s")) }}</button>
    </form>
  {% else %}
    <a class="btn" href="{{ list_url }}">Back to {{ kind }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% call ui.notice("info", "circle-info") %}
    <strong class="multiline">{{ file_name }}</strong>
    {{ "is ready to import. Nothing is saved yet." if write_count else "changes nothing, so there is nothing to import." }}
    {% if result.ignored_columns %}<div class="multiline">Ignored columns: {{ result.ignored_columns | join(", ") }}.</div>{% endif %}
  {% endcall %}

  <section class="tiles" aria-label="Counts">
    {% for status, (label, tone, icon_name) in badges.items() %}
      <div class="card tile flex-row align-items-center gap-3 p-3">
        <span class="icon-tile tone-{{ tone }}">{{ ui.icon(icon_name) }}</span>
        <span class="muted"><strong>{{ result.counts[status] | format_count }}</strong> {{ label }}</span>
      </div>
    {% endfor %}
  </section>

  {% if result.new_names_by_kind %}
    {% call ui.card("Also created") %}
      <dl class="card-body facts d-flex flex-column">
        {% for record_kind, names in result.new_names_by_kind.items() %}
          {% set remainder = " and %s more" | format((names | length - max_name_count) | format_count) if names | length > max_name_count else "" %}
          {{ ui.fact("New " ~ record_kind, names[:max_name_count] | join(" · ") ~ remainder) }}
        {% endfor %}
      </dl>
    {% endcall %}
  {% endif %}

  {% if warnings %}
    {% call ui.card("Warnings") %}
      {{ message_table(warnings, "What happens") }}
      {% if result.warnings | length > warnings | length %}
        <div class="card-footer muted">Showing {{ warnings | length }} of {{ result.warnings | length | format_count("warning") }}.</div>
      {% endif %}
    {% endcall %}
  {% endif %}

  {% call ui.card("Rows") %}
    {% call ui.table(["Row", "Result"] + columns | map(attribute="title") | list) %}
      {% for row in rows %}
        <tr>
          <td class="muted w-1 text-nowrap">{{ row.row_number }}</td>
          <td>
            {{ ui.pill(*badges[row.status]) }}
            <div class="muted small">{{ columns | selectattr("name", "in", row.changed_column_names) | join(", ", "title") }}</div>
          </td>
          {% for column in columns %}
            {% set text = row[column.name] | format_time if column.name == "scheduled_at" else row.format_value(column.name) %}
            <td class="text-truncate" title="{{ text }}">
              {{- ui.pill(text, "accent", "pen") if column.name in row.changed_column_names else text -}}
            </td>
          {% endfor %}
        </tr>
      {% endfor %}
    {% endcall %}
    {% if result.rows | length > rows | length %}
      <div class="card-footer muted">Showing {{ rows | length }} of {{ result.rows | length | format_count("row") }}, changed and new ones first.</div>
    {% endif %}
  {% endcall %}
{% endblock %}
