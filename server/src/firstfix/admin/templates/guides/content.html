{% import "macros/ui.html" as ui %}

{% set INPUT_ICONS = {"photo": "camera", "serial": "barcode", "check": "square-check", "number": "hashtag", "note": "pen", "choice": "list"} %}

<section class="hero">
  <dl class="facts">
    {{ ui.fact("Job", WORK_ORDER_TYPE_LABELS[guide.work_order_type]) }}
    {{ ui.fact("Device models", guide.applies_to_models | join(", ")) }}
    {{ ui.fact("Minimum firmware", guide.min_firmware) }}
    {{ ui.fact("Duration", guide.estimated_minutes ~ " min") }}
    {{ ui.fact("Self-install", "Allowed" if guide.self_install_allowed else "No") }}
    {% for name in guide.input_tests %}{{ ui.fact(CHECK_LABELS[name], "Tested live") }}{% endfor %}
    {% for band in guide.sensor_ranges %}{{ ui.fact(CHECK_LABELS[band.sensor], "%.10g to %.10g" | format(band.min, band.max)) }}{% endfor %}
  </dl>
</section>

{% call ui.card("Steps") %}
  {% for step in guide.steps %}
    <article class="entry">
      <span class="icon-tile tone-accent">{{ step.order }}</span>
      <div class="columns">
        <div class="stack gap-2">
          <h3 class="inline m-0">
            {{ step.title }}
            {{ ui.pill("Technicians only", "neutral", "helmet-safety") if not step.self_install_visible }}
          </h3>
          <div class="multiline">{{ step.body | trim }}</div>
          {% if step.warning %}{% call ui.notice("accent", "triangle-exclamation") %}{{ step.warning }}{% endcall %}{% endif %}
          {% for input in step.requirements %}
            <div>
              <span class="muted me-1">{{ ui.icon(INPUT_ICONS[input.type]) }}</span>
              <strong>{{ input.label }}</strong>
              <span class="muted">
                {{ "from %.10g" | format(input.min) if input.min is not none }}
                {{ "up to %.10g" | format(input.max) if input.max is not none }}
                {{ input.unit or "" }} {{ input.options | join(" / ") }}
                {{ "· optional" if not input.required }} {{ "· not on the customer's copy" if input.internal }}
              </span>
            </div>
          {% endfor %}
        </div>
        <div class="stack">
          {% for url in step.image_urls %}
            <img class="guide-image" src="{{ images_by_url[url].content | build_data_url(images_by_url[url].mime) }}" alt="">
          {% endfor %}
        </div>
      </div>
    </article>
  {% endfor %}
{% endcall %}
