{% import "macros/ui.html" as ui %}

{% if evidence.diagnostic_runs %}
  {% call ui.card("Diagnostics") %}
    {% for run in evidence.diagnostic_runs | reverse %}
      <details class="{{ 'border-top' if not loop.first }}"{{ " open" if loop.first }}>
        <summary class="card-body">
          {{ ui.result_pill(run.passed) }}
          <span class="ms-2">{{ run.ran_at | format_time }}</span>
          <span class="identifier muted ms-2">{{ devices_by_id[run.device_id].imei }}</span>
        </summary>
        {% call ui.table(["Check", "Measured", "Limit", "Result"]) %}
          {% for check in run.checks %}
            <tr>
              <td>{{ CHECK_LABELS[check.name] }}</td>
              <td class="fw-bold">{{ check.value }}</td>
              <td class="muted">{{ check.limit }}</td>
              <td>{{ ui.result_pill(check.passed) }}</td>
            </tr>
          {% endfor %}
          {% for warning in run.warnings %}
            <tr>
              <td colspan="3">{{ warning.value }}</td>
              <td>{{ ui.pill("Warning", "accent", "triangle-exclamation") }}</td>
            </tr>
          {% endfor %}
        {% endcall %}
      </details>
    {% endfor %}
  {% endcall %}
{% endif %}

{% for calibration in evidence.sensor_calibrations if calibration.points %}
  {% call ui.card("Calibration: " ~ CHECK_LABELS[calibration.sensor] | lower) %}
    {% call ui.table(["Sensor reading", "Litres" if calibration.sensor.startswith("fuel") else "Reference, °C"]) %}
      {% for point in calibration.points %}
        <tr><td>{{ "%.10g" | format(point.raw_value) }}</td><td>{{ "%.10g" | format(point.reference_value) }}</td></tr>
      {% endfor %}
    {% endcall %}
  {% endcall %}
{% endfor %}
