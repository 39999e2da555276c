{% extends "base.html" %}
{% import "macros/ui.html" as ui %}

{% block body %}
  <main class="centered-page" data-bs-theme="dark">
    {{ ui.brand(48) }}
    {% block content %}{% endblock %}
  </main>
{% endblock %}
