{% extends "base.html" %}
{% import "macros/ui.html" as ui %}

{% macro menu_link(label, icon_name, url) %}
  {% set is_current = request.url.path == url or request.url.path.startswith(varargs) %}
  <a href="{{ url }}"{{ {"aria-current": "page" if is_current else none} | xmlattr }}>{{ ui.icon(icon_name) }}{{ label }}</a>
{% endmacro %}

{% block body %}
  <div class="shell">
    <aside class="sidebar" data-bs-theme="dark">
      <div class="sidebar-content">
        {{ ui.brand(32) }}
        <nav>
          {{ menu_link("Overview", "gauge-high", "/admin/") }}
          {{ menu_link("Orders", "clipboard-list", "/admin/work-order/list", "/admin/work-order/", "/admin/orders/", "/admin/imports/orders") }}
          <h2>Fleet</h2>
          {{ menu_link("Companies", "building", "/admin/company/list", "/admin/company/") }}
          {{ menu_link("Vehicles", "truck", "/admin/vehicle/list", "/admin/vehicle/") }}
          {{ menu_link("Devices", "microchip", "/admin/device/list", "/admin/device", "/admin/imports/devices") }}
          <h2>Library</h2>
          {{ menu_link("Guides", "list-check", "/admin/guide-template/list", "/admin/guides/") }}
          {{ menu_link("Manuals", "book", "/admin/library-document/list", "/admin/library-document/") }}
          <h2>Administration</h2>
          {{ menu_link("App users", "helmet-safety", "/admin/user/list", "/admin/user/") }}
          {{ menu_link("Office accounts", "user-tie", "/admin/admin-user/list", "/admin/admin-user/") }}
          {{ menu_link("API keys", "key", "/admin/integration-key/list", "/admin/integration-key/") }}
          {{ menu_link("Audit trail", "clock-rotate-left", "/admin/audit-event/list") }}
          {{ menu_link("Settings", "gear", "/admin/settings") }}
        </nav>
        <form class="account" method="post" action="/admin/logout">
          <span class="text-truncate">{{ request.state.admin_context.user.display_name }}</span>
          <button class="btn btn-sm">Sign out</button>
        </form>
      </div>
    </aside>
    <main class="content stack">
      <form class="global-search input-icon" action="/admin/search" role="search">
        <span class="input-icon-addon fs-4">{{ ui.icon("magnifying-glass") }}</span>
        <input class="form-control" type="search" name="search" value="{{ search }}" maxlength="255" aria-label="Find an order"
          placeholder="Order number, plate, VIN, IMEI, serial or verification code">
      </form>
      {% if get_flash_message(request) %}
        {% call ui.notice("success", "circle-check") %}{{ get_flash_message(request) }}{% endcall %}
      {% endif %}
      <header class="title-row">
        <div class="inline gap-3"><h1>{{ self.title() }}</h1>{% block subtitle %}{% endblock %}</div>
        <div class="inline">{% block actions %}{% endblock %}</div>
      </header>
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
