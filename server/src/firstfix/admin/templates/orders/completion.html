{% import "macros/ui.html" as ui %}

{% macro format_location() %}
  {%- if order.completed_lat is none or order.completed_lng is none %}No location
  {%- else %}{{ "%.5f, %.5f" | format(order.completed_lat, order.completed_lng) }}{% endif %}
{%- endmacro %}

{% if order.is_completed %}
  {% call ui.card("Completion") %}
    <div class="card-body stack">
      <dl class="facts">
        {{ ui.fact("Finished", order.completed_at | format_time) }}
        {{ ui.fact("By", order.completed_by.display_name) }}
        {{ ui.fact("Location", format_location()) }}
        {{ ui.fact("Customer's contact", order.customer_contact_name) }}
        {{ ui.fact("Phone", order.customer_contact_phone) }}
        {{ ui.fact("Nobody signed", not order.signature_media_id and order.unsigned_reason) }}
      </dl>
      {% if order.signature_media_id %}
        <img class="paper w-100" src="/admin/attachments/{{ order.signature_media_id }}/preview" alt="Customer's signature">
      {% endif %}
    </div>
  {% endcall %}

  {% call ui.card("Report") %}
    <div class="card-body stack gap-2">
      {% if report %}<dl class="facts mb-2">{{ ui.fact("Verification code", report.verification_code) }}</dl>{% endif %}
      {{ ui.link_button("Customer's copy", order_url ~ "/report", "file-pdf") }}
      {{ ui.link_button("Archive copy", order_url ~ "/archive-report", "file-shield") }}
      {{ ui.link_button("Everything as ZIP", "/admin/exports/orders.zip?id=" ~ order.id, "file-zipper") }}
      <span class="form-hint">The last two show where the tracker is hidden. Keep them in the office.</span>
    </div>
  {% endcall %}
{% endif %}
