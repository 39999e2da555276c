{% import "macros/ui.html" as ui %}

{% macro order_table(orders) %}
  {% call ui.table(["Order", "Vehicle", "Company and kit", "Installer", "Date", "Status"]) %}
    {% for order in orders %}
      <tr>
        <td class="text-nowrap"><a class="fw-bold" href="/admin/orders/{{ order.id }}">{{ order.number }}</a></td>
        <td>{{ ui.plate(order.vehicle) }}</td>
        <td>{{ order.company.name }}<div class="muted">{{ order.template.name }}</div></td>
        <td>{{ order.assignee.display_name }}</td>
        <td class="text-nowrap">
          {{ order.listed_at | format_time }}
          {% if order.listed_at == order.created_at %}<div class="muted">Not scheduled</div>{% endif %}
        </td>
        <td>
          <div class="inline gap-1">
            {{ ui.pill(*STATUS_BADGES[order.status]) }}
            {% for flag in order.review_flags if not flag.resolved_at %}
              {{ ui.pill(REVIEW_FLAG_TEXTS[flag.kind][0], "danger", "flag") }}
            {% endfor %}
          </div>
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endmacro %}

{% macro device_table(devices) %}
  {% call ui.table(["IMEI", "Serial number", "Model", "Firmware", "Vehicle", "Company"]) %}
    {% for device in devices %}
      <tr>
        <td>{{ ui.device_link(device) }}</td>
        <td class="identifier">{{ device.serial }}</td>
        <td>{{ device.model }}</td>
        <td>{{ device.firmware or "" }}</td>
        <td>{{ ui.plate(device.vehicle) if device.vehicle else ui.pill("Not fitted", "neutral", "box") }}</td>
        <td>{{ device.company.name if device.company }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endmacro %}
