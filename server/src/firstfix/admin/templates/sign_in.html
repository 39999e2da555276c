{% extends "centered.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}Sign in{% endblock %}

{% block content %}
  <form class="card card-body stack p-4" method="post">
    <h1 class="card-title m-0">Sign in to the back office</h1>
    {% if is_first_start %}
      {% call ui.notice("info", "circle-info") %}
        No office account exists yet. Create the first one on the server:
        <div class="identifier mt-2">firstfix create-user you@example.com --role admin</div>
      {% endcall %}
    {% endif %}
    {{ ui.error_notice(error) }}
    <div>
      <label class="form-label" for="email">E-mail</label>
      <input class="form-control" id="email" name="email" value="{{ email }}" inputmode="email" autocomplete="username" maxlength="255" required autofocus>
    </div>
    <div>
      <label class="form-label" for="password">Password</label>
      <input class="form-control" type="password" id="password" name="password" autocomplete="current-password" maxlength="255" required>
    </div>
    <button class="btn btn-primary">Sign in</button>
  </form>
{% endblock %}
