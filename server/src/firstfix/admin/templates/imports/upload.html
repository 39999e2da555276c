{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}
{% from "imports/messages.html" import message_table %}

{% block title %}Import {{ kind }}{% endblock %}

{% block actions %}
  {{ ui.link_button("Excel sample", "/admin/imports/" ~ kind ~ "/sample.xlsx", "file-excel") }}
  {{ ui.link_button("CSV sample", "/admin/imports/" ~ kind ~ "/sample.csv", "file-csv") }}
{% endblock %}

{% block content %}
  {% set row_errors = error.errors | selectattr("row_number") | list if error else [] %}
  {% if error %}
    {% call ui.notice("danger", "circle-exclamation") %}
      <strong class="multiline">Nothing was imported{{ " from " ~ file_name if file_name }}.</strong>
      {% if row_errors %}
        Correct the {{ row_errors | length | format_count("problem") if row_errors | length > 1 else "problem" }} below, and choose the file again.
        {{ "It has more, which the next preview will list." if error.is_truncated }}
      {% else %}
        {{ error }}
      {% endif %}
    {% endcall %}
  {% endif %}

  <form class="card card-body stack" method="post" action="/admin/imports/{{ kind }}" enctype="multipart/form-data">
    <div class="narrow">
      {% set hint = "Excel (XLSX) or CSV, up to %d MB and %s. Nothing is saved until you confirm." | format(max_megabytes, importer.max_row_count | format_count("row")) %}
      {{ forms.file_field("file", "File", ".xlsx,.csv,.tsv,.txt", hint, required="") }}
    </div>
    <div class="inline">
      <button class="btn btn-primary">Preview</button>
      <a class="btn" href="{{ list_url }}">Cancel</a>
    </div>
  </form>

  {% if row_errors %}
    {% call ui.card("Problems") %}{{ message_table(row_errors, "What to correct") }}{% endcall %}
  {% endif %}

  {% call ui.card("Columns") %}
    {% call ui.table(["Name", "Meaning", "Example"]) %}
      {% for column in importer.columns | sort(attribute="is_required", reverse=true) %}
        <tr>
          <td class="text-nowrap">
            <span class="identifier me-1">{{ column.name }}</span>
            {{ ui.pill("Required", "accent", "asterisk") if column.is_required }}
          </td>
          <td>{{ column.description }}</td>
          <td class="muted text-nowrap">{{ column.example }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
    <div class="card-footer muted">
      Their order and capitals do not matter, and other columns are ignored. An empty cell never erases a saved value.
    </div>
  {% endcall %}
{% endblock %}
