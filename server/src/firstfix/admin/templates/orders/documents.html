{% import "macros/ui.html" as ui %}
{% import "macros/forms.html" as forms %}

{% call ui.card("Documents") %}
  {% for document in documents %}
    <div class="entry align-items-center">
      <div class="text-break">
        {{ ui.link(document.file_name, "/admin/attachments/" ~ document.id) if document.remote_key else document.file_name }}
        <div class="muted">{{ document.size_bytes | filesizeformat if document.remote_key else "Still on the phone" }}</div>
      </div>
      {% if is_editable and not document.created_by_id %}
        {% call ui.confirm_button("Remove", order_url ~ "/documents/" ~ document.id ~ "/remove", "Remove this document?", "btn-sm") %}
          {{ document.file_name }} leaves the order and the installer's phone.
        {% endcall %}
      {% endif %}
    </div>
  {% else %}
    <div class="card-body muted">No documents.</div>
  {% endfor %}
  {% if is_editable %}
    <div class="card-footer inline">
      {% call ui.confirm_button("Attach a file", order_url ~ "/documents", "Which file?", "btn-sm") %}
        {{ forms.file_field("file", "File", "application/pdf,image/*", "A PDF or an image, up to 25 MB. The phone downloads it for offline use.", required="") }}
      {% endcall %}
      {% if manuals %}
        {% call ui.confirm_button("Attach a manual", order_url ~ "/manuals", "Which manual?", "btn-sm") %}
          <select class="form-select" name="document_id" aria-label="Manual">
            {% for manual in manuals %}<option value="{{ manual.id }}">{{ manual.title }}</option>{% endfor %}
          </select>
        {% endcall %}
      {% endif %}
    </div>
  {% endif %}
{% endcall %}
