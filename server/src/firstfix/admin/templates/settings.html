{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}

{% block title %}Settings{% endblock %}

{% block content %}
  <form class="stack narrow" method="post" enctype="multipart/form-data">
    {{ ui.error_notice(has_logo_error and "Nothing was saved. The logo must be a PNG or JPEG picture of up to 2 MB.") }}
    <div class="card card-body stack">
      <span class="muted">New certificates carry these. Those already issued stay as they are.</span>
      <div>
        <label class="form-label" for="company_name">Your company's name</label>
        <input class="form-control" id="company_name" name="company_name" value="{{ profile.company_name }}" maxlength="255" pattern=".*\S.*" required>
      </div>
      <div>
        <label class="form-label" for="time_zone">Time zone</label>
        <select class="form-select" id="time_zone" name="time_zone">
          {% set selected_name = profile.time_zone or "UTC" %}
          {% for name in time_zones %}<option{{ " selected" if name == selected_name }}>{{ name }}</option>{% endfor %}
        </select>
        <div class="form-hint">The back office, imports and exports use it too.</div>
      </div>
      {{ forms.file_field("logo", "Logo", "image/png,image/jpeg", "A PNG or JPEG picture of up to 2 MB.") }}
      {% if profile.logo_png %}
        <div class="inline gap-3">
          <img class="paper" src="{{ profile.logo_png | build_data_url('image/png') }}" alt="Current logo">
          <label class="form-check mb-0">
            <input class="form-check-input" type="checkbox" name="remove_logo">
            <span class="form-check-label">Remove the logo</span>
          </label>
        </div>
      {% endif %}
    </div>
    <div><button class="btn btn-primary">Save</button></div>
  </form>
{% endblock %}
