{% import "macros/ui.html" as ui %}

{% call ui.card("Could not complete: " ~ FAILURE_LABELS[order.failure_reason] | lower) %}
  <div class="card-body stack">
    {% if order.failure_note %}<div class="multiline">{{ order.failure_note }}</div>{% endif %}
    {% if follow_up %}
      <div>The follow-up order is <a class="fw-bold" href="/admin/orders/{{ follow_up.id }}">{{ follow_up.number }}</a>.</div>
    {% else %}
      <form class="inline align-items-end gap-3" method="post" action="{{ order_url }}/follow-up">
        {% for flag in order.review_flags %}<input type="hidden" name="flag_ids" value="{{ flag.id }}">{% endfor %}
        <div>
          <label class="form-label" for="assignee_id">Installer</label>
          <select class="form-select" id="assignee_id" name="assignee_id">
            {% for id, name in assignees %}
              <option value="{{ id }}"{{ " selected" if id == order.assignee_id | string }}>{{ name }}</option>
            {% endfor %}
          </select>
        </div>
        <div>
          <label class="form-label" for="scheduled_at">Scheduled for <span class="muted fw-normal">· optional</span></label>
          <input class="form-control" type="datetime-local" id="scheduled_at" name="scheduled_at">
        </div>
        <button class="btn btn-primary">{{ ui.icon("rotate-right") }}Create follow-up order</button>
      </form>
    {% endif %}
  </div>
{% endcall %}
