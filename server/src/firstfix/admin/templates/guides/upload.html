{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}

{% block title %}Upload a guide{% endblock %}

{% block content %}
  <form class="stack narrow" method="post" enctype="multipart/form-data">
    {{ ui.error_notice(error) }}
    <div class="card card-body stack">
      {{ forms.file_field("guide_file", "Guide file", ".yaml,.yml", "A file with the name of an earlier upload becomes that guide's next revision.", required="") }}
      {{ forms.file_field("images", "Pictures", ".svg,.png,.jpg", "Every picture of your own that the guide names. The built-in ones need no upload.", multiple="") }}
      {{ forms.file_field("shared_steps", "Shared steps", ".yaml", "Only if the guide uses step files of your own.", multiple="") }}
    </div>
    <div class="inline">
      <button class="btn btn-primary">Preview</button>
      <a class="btn" href="/admin/guide-template/list">Cancel</a>
    </div>
  </form>
{% endblock %}
