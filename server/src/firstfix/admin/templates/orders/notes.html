{% import "macros/ui.html" as ui %}

{% if evidence.notes %}
  {% call ui.card("Notes") %}
    {% for note in evidence.notes %}
      <div class="entry">
        <div>
          <div class="muted">{{ NOTE_LABELS[note.kind] }} · {{ note.created_at | format_time }}</div>
          <div class="multiline">{{ note.text }}</div>
        </div>
      </div>
    {% endfor %}
  {% endcall %}
{% endif %}
