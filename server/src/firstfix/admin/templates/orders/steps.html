{% import "macros/ui.html" as ui %}

{% macro format_input(input, value) %}
  {%- if value is boolean %}{{ "Confirmed" if value else "Not confirmed" }}
  {%- elif value %}{{ value }} {{ input.unit or "" }}{% endif %}
{%- endmacro %}

{% call ui.card("Steps") %}
  {% for step in guide.steps if order.started_at or evidence.step_results %}
    {% set result = evidence.step_results | selectattr("step_id", "eq", step.id) | first %}
    {% set is_done = result and result.completed_at %}
    <article class="entry">
      <span class="icon-tile tone-{{ 'success' if is_done else 'neutral' }}">{{ ui.icon("check") if is_done else step.order }}</span>
      <div>
        <div class="title-row pt-1">
          <h3 class="m-0">{{ step.title }}</h3>
          <span class="muted">{{ result.completed_at | format_time if is_done else "Not done" }}</span>
        </div>
        {% if result and result.values %}
          <dl class="facts mt-2">
            {% for input in step.requirements %}{{ ui.fact(input.label, format_input(input, result.values.get(input.id))) }}{% endfor %}
          </dl>
        {% endif %}
      </div>
    </article>
  {% else %}
    {{ ui.empty_state("list-check", "No steps recorded", "Entries and photos appear here as the installer's phone syncs.") }}
  {% endfor %}
{% endcall %}
