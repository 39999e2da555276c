{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ guide.name }}{% endblock %}
{% block subtitle %}{{ ui.pill("Preview", "accent", "eye") }}{% endblock %}

{% block actions %}
  <a class="btn" href="/admin/guides/upload">Upload again</a>
  {% if not is_unchanged %}
    <form method="post" action="/admin/guides/publish/{{ upload_id }}">
      <button class="btn btn-primary">Publish revision {{ current.revision + 1 if current else 1 }}</button>
    </form>
  {% endif %}
{% endblock %}

{% block content %}
  {% call ui.notice("info", "circle-info") %}
    {% if is_unchanged %}
      This is the same as revision {{ current.revision }}, so there is nothing to publish.
    {% else %}
      Phones do not have this yet. A published revision never changes, and jobs that have started keep theirs.
    {% endif %}
  {% endcall %}
  {% include "guides/content.html" %}
{% endblock %}
