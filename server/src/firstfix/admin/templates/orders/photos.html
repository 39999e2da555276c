{% import "macros/ui.html" as ui %}

{% set photos = evidence.attachments | selectattr("kind", "eq", "photo") | list %}
{% set inputs = guide.steps | sum(attribute="requirements", start=[]) %}

{% if photos %}
  {% call ui.card("Photos") %}
    <div class="card-body photos">
      {% for photo in photos %}
        {% set caption = inputs | selectattr("id", "eq", photo.requirement_id) | map(attribute="label") | first | default("Additional photo") %}
        <figure>
          {% if photo.remote_key %}
            <a href="/admin/attachments/{{ photo.id }}" target="_blank">
              <img src="/admin/attachments/{{ photo.id }}/preview" alt="{{ caption }}" loading="lazy">
            </a>
          {% else %}
            {{ ui.pill("Still on the phone", "accent", "cloud-arrow-up") }}
          {% endif %}
          <figcaption>{{ caption }}</figcaption>
        </figure>
      {% endfor %}
    </div>
  {% endcall %}
{% endif %}
