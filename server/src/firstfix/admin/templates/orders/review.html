{% import "macros/ui.html" as ui %}

{% set open_flags = order.review_flags | rejectattr("resolved_at") | list | sort(attribute="created_at") %}

{% if open_flags or (order.is_completed and not order.reviewed_at) %}
  {% call ui.notice("accent" if open_flags else "info", "flag") %}
    <form class="title-row" method="post" action="{{ order_url }}/review">
      <div>
        {% for flag in open_flags %}
          {% set label, explanation = REVIEW_FLAG_TEXTS[flag.kind] %}
          <div><strong>{{ label }}.</strong> {{ explanation }}</div>
          <input type="hidden" name="flag_ids" value="{{ flag.id }}">
        {% else %}
          Nothing was flagged on this order.
        {% endfor %}
      </div>
      <button class="btn">{{ ui.icon("check") }}Mark as reviewed</button>
    </form>
  {% endcall %}
{% elif order.reviewed_at %}
  {% call ui.notice("success", "user-check") %}
    Reviewed by {{ order.reviewed_by.display_name }} on {{ order.reviewed_at | format_time }}.
    {% for flag in order.review_flags %}{{ ui.pill(REVIEW_FLAG_TEXTS[flag.kind][0], "neutral", "flag") }} {% endfor %}
  {% endcall %}
{% endif %}
