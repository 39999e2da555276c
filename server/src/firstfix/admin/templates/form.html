{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}

{% set secret = Secret.get(request) %}
{% set back_url = model_view.get_record_url(obj) if obj is defined else "/admin/" ~ model_view.identity ~ "/list" %}

{% block title %}{{ "Edit" if obj is defined and not secret else "New" }} {{ model_view.noun }}{% endblock %}

{% block content %}
  {% if secret %}
    <div class="card card-body stack narrow">
      {% call ui.notice("accent", "triangle-exclamation") %}Copy this key now. It is not shown again.{% endcall %}
      <input class="form-control identifier" value="{{ secret.value }}" aria-label="API key" readonly>
      <div>{{ ui.link_button("Done", back_url, "check", is_primary=true) }}</div>
    </div>
  {% else %}
    <form class="stack narrow" method="post" enctype="multipart/form-data" autocomplete="off">
      {{ ui.error_notice(error or (form.errors and "Please correct the errors below.")) }}
      {{ form.fingerprint }}
      {% block fields %}
        <div class="card card-body stack">
          {% for field in form if field.type != "HiddenField" %}{{ forms.form_field(field) }}{% endfor %}
        </div>
      {% endblock %}
      <div class="inline">
        <button class="btn btn-primary">{{ "Save" if obj is defined else "Create " ~ model_view.noun }}</button>
        <a class="btn" href="{{ back_url }}">Cancel</a>
        {% if obj is defined %}<a class="ms-auto" href="/admin/audit-event/list?record_id={{ obj.id }}">History</a>{% endif %}
      </div>
    </form>
  {% endif %}
{% endblock %}
