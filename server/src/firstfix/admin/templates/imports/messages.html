{% import "macros/ui.html" as ui %}

{% macro message_table(messages, title) %}
  {% call ui.table(["Row", "Column", title]) %}
    {% for message in messages %}
      <tr>
        <td class="w-1 text-nowrap fw-bold">{{ message.row_number or "" }}</td>
        <td class="w-1 text-nowrap">{{ message.column_label or "" }}</td>
        <td>{{ message.text }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endmacro %}
