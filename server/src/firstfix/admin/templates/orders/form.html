{% extends "form.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}

{% block title %}{{ "Edit " ~ obj.number if obj is defined else "New order" }}{% endblock %}

{% block fields %}
  {% if form.company_id.choices | length == 1 or form.assignee_id.choices | length == 1 %}
    {% call ui.notice("info", "circle-info") %}
      An order needs a <a href="/admin/company/create">company</a> and an <a href="/admin/user/create">app user</a>.
      Create them first.
    {% endcall %}
  {% elif obj is defined and obj.started_at %}
    {% call ui.notice("accent", "triangle-exclamation") %}
      The work has started. Another vehicle or kit flags the order for review. Nothing that the installer captured is lost.
    {% endcall %}
  {% endif %}
  {% call ui.card("Customer and vehicle") %}
    <div class="card-body stack">
      <div class="field-grid">
        {% for name in ["company_id", "carrier_id", "plate", "vin", "make", "model"] %}{{ forms.form_field(form[name]) }}{% endfor %}
      </div>
      <span class="muted">For a vehicle that is on record, the plate is enough. Another plate means another vehicle, so correct a typing mistake under Vehicles.</span>
    </div>
  {% endcall %}
  {% call ui.card("Job") %}
    <div class="card-body stack">
      <div class="field-grid">
        {% for name in ["template_slug", "assignee_id", "scheduled_at", "external_ref"] %}{{ forms.form_field(form[name]) }}{% endfor %}
      </div>
      {{ forms.form_field(form.site_address) }}
      {{ forms.form_field(form.instructions) }}
    </div>
  {% endcall %}
{% endblock %}
