{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% set is_filtered = request.query_params.keys() | reject("eq", "page") | list | length > 0 %}

{% block title %}{{ model_view.name_plural }}{% endblock %}

{% block actions %}
  {% if model_view.can_create %}
    {{ ui.link_button("New " ~ model_view.noun, "/admin/" ~ model_view.identity ~ "/create", "plus", is_primary=true) }}
  {% endif %}
{% endblock %}

{% block content %}
  <div class="card">
    {% if pagination.count or is_filtered %}
      {% block filters %}
        <form class="card-body inline flex-nowrap narrow">
          <input class="form-control" type="search" name="search" value="{{ request.query_params.get('search', '') }}"
            maxlength="255" aria-label="Search this list" placeholder="{{ search_hint }}">
          <button class="btn">Search</button>
        </form>
      {% endblock %}
    {% endif %}
    {% if pagination.count %}
      <div class="border-top">{% block rows %}{% endblock %}</div>
      <footer class="card-footer title-row">
        {% block footer %}
          {% set first_index = (pagination.page - 1) * pagination.page_size %}
          <span class="muted">
            {{ (first_index + 1) | format_count }} to {{ (first_index + pagination.rows | length) | format_count }}
            of {{ "more than " if not pagination.is_count_exact }}{{ pagination.count | format_count }}
          </span>
          <nav class="inline" aria-label="Pages">
            {% if pagination.has_previous %}<a class="btn btn-sm" href="{{ pagination.previous_page.url }}">Previous</a>{% endif %}
            {% if pagination.has_next %}<a class="btn btn-sm" href="{{ pagination.next_page.url }}">Next</a>{% endif %}
          </nav>
        {% endblock %}
      </footer>
    {% elif is_filtered %}
      {{ ui.empty_state("magnifying-glass", "Nothing matches", ui.link("Show the whole list", request.url.path)) }}
    {% else %}
      {% block empty %}{% endblock %}
    {% endif %}
  </div>
{% endblock %}
