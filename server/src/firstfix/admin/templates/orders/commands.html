{% import "macros/ui.html" as ui %}

{% if commands %}
  {% call ui.card("Commands") %}
    {% call ui.table(["Command", "Tracker", "Sent", "Answer"]) %}
      {% for command in commands %}
        {% set lines = describe_command(command) %}
        <tr>
          <td>{{ lines[0] }}<div class="muted multiline">{{ lines[1:] | join("\n") }}</div></td>
          <td>{{ ui.device_link(devices_by_id[command.device_id]) }}</td>
          <td>{{ command.created_at | format_time }}</td>
          <td>
            {% if command.status == "acknowledged" %}
              {{ ui.pill("Acknowledged", "success", "circle-check") }}
            {% elif command.status == "failed" %}
              {{ ui.result_pill(false) }}<div class="muted">{{ command.error }}</div>
            {% else %}
              {{ ui.pill("Waiting", "accent", "clock") }}
            {% endif %}
          </td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% endcall %}
{% endif %}
