{% extends "layout.html" if request.state.admin_context is defined else "centered.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}That did not work{% endblock %}

{% block content %}
  <div class="card card-body stack narrow">
    {{ ui.error_notice(message) }}
    <div>{{ ui.link_button("Go to the overview", "/admin/", "arrow-left") }}</div>
  </div>
{% endblock %}
