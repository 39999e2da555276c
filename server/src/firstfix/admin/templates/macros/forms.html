{% macro form_field(field) %}
  {% set state = " is-invalid" if field.errors else "" %}
  {% set attributes = {"aria-describedby": field.id ~ "-help", "aria-invalid": "true" if field.errors else false} %}
  <div>
    {% if field.type == "BooleanField" %}
      <label class="form-check form-switch mb-0">
        {{ field(class="form-check-input", **attributes) }}
        <span class="form-check-label">{{ field.label.text }}</span>
      </label>
    {% else %}
      <div class="form-label">
        {{ field.label }}
        {% if not field.flags.required %}<span class="muted fw-normal">· optional</span>{% endif %}
      </div>
      {{ field(class=("form-select" if field.type == "SelectField" else "form-control") ~ state, **attributes) }}
    {% endif %}
    <div id="{{ field.id }}-help">
      {% for error in field.errors %}<div class="invalid-feedback d-block">{{ error }}</div>{% endfor %}
      {% if field.description %}<div class="form-hint">{{ field.description }}</div>{% endif %}
    </div>
  </div>
{% endmacro %}

{% macro file_field(name, label, accept, hint) %}
  <div>
    <label class="form-label" for="{{ name }}">{{ label }}</label>
    <input class="form-control" type="file" id="{{ name }}" name="{{ name }}" accept="{{ accept }}" {{ kwargs | xmlattr }}>
    <div class="form-hint">{{ hint }}</div>
  </div>
{% endmacro %}

{% macro filter_input(request, name, label, type) %}
  <div>
    <label class="form-label" for="{{ name }}">{{ label }}</label>
    <input class="form-control" type="{{ type }}" id="{{ name }}" name="{{ name }}" value="{{ request.query_params.get(name, '') }}">
  </div>
{% endmacro %}

{% macro filter_select(request, name, label, choices) %}
  <div>
    <label class="form-label" for="{{ name }}">{{ label }}</label>
    <select class="form-select" id="{{ name }}" name="{{ name }}">
      <option value="">All</option>
      {{ choices | render_options(request.query_params.get(name)) | safe }}
    </select>
  </div>
{% endmacro %}

{% macro filter_checkbox(request, name, label) %}
  <label class="form-check mb-0">
    <input class="form-check-input" type="checkbox" name="{{ name }}" value="true"{{ " checked" if request.query_params.get(name) }}>
    <span class="form-check-label">{{ label }}</span>
  </label>
{% endmacro %}

{# Keeps the filters that a link has set and that the form has no field for. #}
{% macro hidden_filters(request) %}
  {% for name in varargs if name in request.query_params %}
    <input type="hidden" name="{{ name }}" value="{{ request.query_params[name] }}">
  {% endfor %}
{% endmacro %}
