{% macro icon(name) %}<i class="fa-solid fa-{{ name }}" aria-hidden="true"></i>{% endmacro %}

{% macro brand(size) %}
  <a class="brand" href="/admin/">
    <img src="/admin/assets/logo.svg" width="{{ size }}" height="{{ size }}" alt="">
    <span>First<b>Fix</b></span>
  </a>
{% endmacro %}

{% macro pill(label, tone, icon_name) %}<span class="pill tone-{{ tone }}">{{ icon(icon_name) }}{{ label }}</span>{% endmacro %}

{% macro result_pill(passed) %}
  {{- pill("Passed", "success", "circle-check") if passed else pill("Failed", "danger", "circle-xmark") -}}
{% endmacro %}

{% macro active_pill(is_active, inactive_label) %}
  {{- pill("Active", "success", "circle-check") if is_active else pill(inactive_label, "neutral", "ban") -}}
{% endmacro %}

{% macro plate(vehicle) %}<span class="plate">{{ vehicle.plate }}</span>{% endmacro %}

{% macro device_link(device) %}<a class="identifier" href="/admin/devices/{{ device.id }}">{{ device.imei }}</a>{% endmacro %}

{% macro link_button(label, url, icon_name, is_primary=false) %}
  <a class="btn{{ ' btn-primary' if is_primary }}" href="{{ url }}">{{ icon(icon_name) }}{{ label }}</a>
{% endmacro %}

{% macro notice(tone, icon_name) %}
  <div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon(icon_name) }}
    <div>{{ caller() }}</div>
  </div>
{% endmacro %}

{% macro error_notice(message) %}
  {% if message %}
    {% call notice("danger", "circle-exclamation") %}<span class="multiline">{{ message }}</span>{% endcall %}
  {% endif %}
{% endmacro %}

{% macro card(title, action="") %}
  <section class="card" aria-label="{{ title }}">
    <header class="card-header">
      <h2 class="card-title">{{ title }}</h2>
      {{ action }}
    </header>
    {{ caller() }}
  </section>
{% endmacro %}

{% macro link(label, url) %}<a href="{{ url }}">{{ label }}</a>{% endmacro %}

{% macro table(column_titles) %}
  <div class="table-responsive">
    <table class="table card-table table-vcenter">
      <thead>
        <tr>{% for title in column_titles %}<th scope="col">{{ title }}</th>{% endfor %}</tr>
      </thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{% endmacro %}

{% macro empty_state(icon_name, title, text) %}
  <div class="empty-state">
    <span class="icon-tile tone-accent">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <span class="muted">{{ text }}</span>
  </div>
{% endmacro %}

{% macro fact(label, value) %}
  {% if value %}<div><dt>{{ label }}</dt><dd class="multiline">{{ value }}</dd></div>{% endif %}
{% endmacro %}

{# A button that asks before it posts to `url`. The caller supplies the explanation and any fields. #}
{% macro confirm_button(label, url, question, class="") %}
  <button class="btn {{ class }}" type="button" popovertarget="{{ url }}">{{ label }}</button>
  <form id="{{ url }}" class="confirmation" method="post" action="{{ url }}" enctype="multipart/form-data"
    role="dialog" aria-label="{{ question }}" popover>
    <h2>{{ question }}</h2>
    {{ caller() }}
    <div class="inline mt-3">
      <button class="btn btn-primary">{{ label }}</button>
      <button class="btn" type="button" popovertarget="{{ url }}">Go back</button>
    </div>
  </form>
{% endmacro %}
