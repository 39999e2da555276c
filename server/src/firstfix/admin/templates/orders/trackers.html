{% import "macros/ui.html" as ui %}

{% macro handover_status(handover) %}
  {% if handover.status == "done" %}
    <span>Reports to {{ handover.address }}</span>
  {% elif handover.status == "pending" %}
    <span>Being handed over to {{ handover.address }}</span>
  {% else %}
    <form method="post" action="/admin/handovers/{{ handover.id }}/retry">
      <div class="invalid-feedback d-block mb-2">Handover failed. {{ HANDOVER_ERROR_LABELS[handover.error_code] }}.</div>
      <button class="btn btn-sm">Retry the handover</button>
    </form>
  {% endif %}
{% endmacro %}

{% set overridden_ids = evidence.notes | selectattr("kind", "eq", "firmware_override") | map(attribute="device_id") | list %}

{% call ui.card("Trackers") %}
  {% for link in evidence.device_links %}
    {% set device = devices_by_id[link.device_id] %}
    <div class="entry">
      <span class="icon-tile tone-accent">{{ ui.icon("microchip") }}</span>
      <div class="stack gap-1">
        <strong>{{ device.model }}</strong>
        {{ ui.device_link(device) }}
        <span class="muted">Firmware {{ device.firmware or "not reported" }}</span>
        {% if link.unlinked_at %}<span class="muted">Link ended {{ link.unlinked_at | format_time }}</span>{% endif %}
        {% for handover in evidence.handovers if handover.device_id == device.id %}{{ handover_status(handover) }}{% endfor %}
        {% if order.status == "cancelled" and not link.unlinked_at %}
          <div>
            {% call ui.confirm_button("Unlink", order_url ~ "/links/" ~ link.id ~ "/remove", "Unlink this tracker?", "btn-sm") %}
              Its record goes back to where it was before this order.
            {% endcall %}
          </div>
        {% endif %}
        {% if is_editable and device.id not in overridden_ids and not is_firmware_sufficient(device.firmware, guide.min_firmware) %}
          <div>
            {% call ui.confirm_button("Accept firmware", order_url ~ "/firmware-overrides/" ~ device.id, "Accept this firmware?", "btn-sm") %}
              <p>The kit needs {{ guide.min_firmware }} or newer. Your reason is printed on the report.</p>
              <label class="form-label">Reason <input class="form-control mt-1" name="reason" maxlength="255" pattern=".*\S.*" required></label>
            {% endcall %}
          </div>
        {% endif %}
      </div>
    </div>
  {% endfor %}
  {% for removal in evidence.device_removals %}
    {% set device = devices_by_id[removal.device_id] %}
    <div class="entry">
      <span class="icon-tile tone-neutral">{{ ui.icon("box-open") }}</span>
      <div class="stack gap-1">
        <strong>{{ device.model }}</strong>
        {{ ui.device_link(device) }}
        <span class="muted">Removed · {{ DISPOSITION_LABELS[removal.disposition] }}</span>
      </div>
    </div>
  {% endfor %}
  {% if not evidence.device_links and not evidence.device_removals %}
    <div class="card-body muted">No tracker is linked.</div>
  {% endif %}
{% endcall %}
