{% extends "sqladmin/base.html" %}

{% block head_meta %}
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · FirstFix</title>
  <link rel="icon" href="/admin/assets/logo.svg">
  <script src="/admin/assets/admin.js" data-max-file-bytes="{{ MAX_DOCUMENT_BYTES }}"></script>
{% endblock %}

{% block head %}
  <link rel="stylesheet" href="/admin/assets/theme.css">
  <link rel="stylesheet" href="/admin/assets/layout.css">
  <link rel="stylesheet" href="/admin/assets/components.css">
{% endblock %}

{% block tail_js %}{% endblock %}
