{% import "macros/ui.html" as ui %}

{% macro format_location(latitude, longitude) %}
  {{- "No location" if none in (latitude, longitude) else "%.5f, %.5f" | format(latitude, longitude) -}}
{% endmacro %}

{# `record` is the order or its sign-off. The caller supplies the first facts. #}
{% macro acceptance(record) %}
  <div class="card-body stack">
    <dl class="facts">
      {{ caller() }}
      {{ ui.fact("Customer's contact", record.customer_contact_name) }}
      {{ ui.fact("Phone", record.customer_contact_phone) }}
      {{ ui.fact("Nobody signed", not record.signature_media_id and record.unsigned_reason) }}
    </dl>
    {% for signature in evidence.attachments if signature.id == record.signature_media_id and signature.remote_key %}
      <img class="paper w-100" src="/admin/attachments/{{ signature.id }}/preview" alt="Customer's signature">
    {% endfor %}
  </div>
{% endmacro %}

{% set sign_off = evidence.sign_off %}

{% if order.is_completed %}
  {% call ui.card("Completion") %}
    {% call acceptance(order) %}
      {{ ui.fact("Finished", order.completed_at | format_time) }}
      {{ ui.fact("Signed before the tests", sign_off and sign_off.signed_at | format_time) }}
      {{ ui.fact("By", order.completed_by.display_name) }}
      {{ ui.fact("Location", format_location(order.completed_lat, order.completed_lng)) }}
    {% endcall %}
  {% endcall %}

  {% call ui.card("Report") %}
    <div class="card-body stack gap-2">
      {% if report %}<dl class="facts mb-2">{{ ui.fact("Verification code", report.verification_code) }}</dl>{% endif %}
      {{ ui.link_button("Customer's copy", order_url ~ "/report", "file-pdf") }}
      {{ ui.link_button("Archive copy", order_url ~ "/archive-report", "file-shield") }}
      {{ ui.link_button("Everything as ZIP", "/admin/exports/orders.zip?id=" ~ order.id, "file-zipper") }}
      <span class="form-hint">The last two show where the tracker is hidden. Keep them in the office.</span>
      <span class="form-hint">The report never changes. This page shows today's vehicle and tracker details.</span>
    </div>
  {% endcall %}
{% elif sign_off %}
  {% set reading = sign_off.ignition_reading %}
  {% call ui.card("Signed before the tests") %}
    {% call acceptance(sign_off) %}
      {{ ui.fact("Signed", sign_off.signed_at | format_time) }}
      {{ ui.fact("Location", format_location(sign_off.latitude, sign_off.longitude)) }}
      {{ ui.fact("Ignition wire", reading and "%g V off, %g V on" | format(reading.key_off_volts, reading.key_on_volts)) }}
    {% endcall %}
  {% endcall %}
{% endif %}
