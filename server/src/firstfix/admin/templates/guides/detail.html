{% extends "layout.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ guide.name }}{% endblock %}

{% block subtitle %}
  {% if guide.id == revisions[0].id %}
    {{ ui.pill("Revision " ~ guide.revision ~ ", current", "success", "circle-check") }}
  {% else %}
    {{ ui.pill("Revision " ~ guide.revision ~ ", replaced", "neutral", "clock-rotate-left") }}
  {% endif %}
{% endblock %}

{% block actions %}
  {% for revision in revisions if revision.id != guide.id %}
    <a class="me-2" href="/admin/guides/{{ revision.id }}">Revision {{ revision.revision }}</a>
  {% endfor %}
  {{ ui.link_button("Upload a guide", "/admin/guides/upload", "upload") }}
{% endblock %}

{% block content %}{% include "guides/content.html" %}{% endblock %}
