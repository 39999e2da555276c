/* The app's colours, applied to Tabler, the stylesheet that sqladmin ships. */

@font-face {
  font-family: 'Source Sans Pro';
  src: url('fonts/SourceSansPro-Regular.otf');
  font-display: swap;
}
@font-face {
  font-family: 'Source Sans Pro';
  font-weight: 500 700;
  src: url('fonts/SourceSansPro-Semibold.otf');
  font-display: swap;
}

:root,
[data-bs-theme='light'] {
  --background: #f4f4f5;
  --card: #fff;
  --inset: #fafafa;
  --border: #e0e3e8;
  --input-border: #b6bcc6;
  --text: #111827;
  --muted: #5b6472;
  --neutral: #4b5563;
  --accent: #92400e;
  --info: #1d4ed8;
  --success: #166534;
  --danger: #b91c1c;
  --violet: #6d28d9;
}

[data-bs-theme='dark'] {
  --background: #0d1527;
  --card: #1a2744;
  --inset: #162035;
  --border: #2d3f63;
  --input-border: #465b86;
  --text: #e2e8f0;
  --muted: #94a3b8;
  --neutral: #a8b5c8;
  --accent: #fbbf24;
  --info: #7db7ff;
  --success: #4ade80;
  --danger: #fb8585;
  --violet: #c4b5fd;
}

:root,
[data-bs-theme] {
  --amber: #f59e0b;
  --navy: #0d1527;
  --tblr-body-font-family: 'Source Sans Pro', system-ui, sans-serif;
  --tblr-body-font-size: 0.95rem;
  --tblr-body-bg: var(--background);
  --tblr-body-color: var(--text);
  --tblr-emphasis-color: var(--text);
  --tblr-secondary: var(--muted);
  --tblr-bg-surface: var(--card);
  --tblr-bg-surface-secondary: var(--inset);
  --tblr-bg-surface-tertiary: var(--inset);
  --tblr-bg-forms: var(--inset);
  --tblr-border-color: var(--border);
  --tblr-border-color-translucent: var(--border);
  --tblr-border-radius: 10px;
  --tblr-border-radius-lg: 16px;
  --tblr-primary: var(--amber);
  --tblr-primary-rgb: 245, 158, 11;
  --tblr-primary-fg: var(--navy);
  --tblr-primary-darken: #fbbf24;
  --tblr-form-invalid-color: var(--danger);
  --tblr-form-invalid-border-color: var(--danger);
}

:root {
  margin-left: 0;
}
a,
a:hover {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.tone-neutral {
  --tone: var(--neutral);
}
.tone-accent {
  --tone: var(--accent);
}
.tone-info {
  --tone: var(--info);
}
.tone-success {
  --tone: var(--success);
}
.tone-danger {
  --tone: var(--danger);
}
.tone-violet {
  --tone: var(--violet);
}

.btn {
  gap: 0.5rem;
  min-height: 2.5rem;
  font-size: inherit;
  font-weight: 600;
  box-shadow: none;
}
.btn-sm {
  min-height: 2rem;
  padding-inline: 0.75rem;
  border-radius: 8px;
}
.btn.tone-danger {
  color: var(--danger);
}
[aria-busy] .btn {
  opacity: 0.6;
  cursor: progress;
}
.card {
  overflow: hidden;
  box-shadow: none;
}
.card-header {
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.5rem 1rem;
}
.card-title {
  font-size: 1.1rem;
  font-weight: 600;
}
.form-label,
.form-control,
.form-select {
  font-size: inherit;
}
.form-control,
.form-select,
.form-check .form-check-input:not(:checked) {
  border-color: var(--muted);
}
.form-check:not(.form-switch) .form-check-input {
  border-radius: 4px;
}
.form-control::placeholder {
  color: var(--muted);
}
.form-hint {
  margin-top: 0.25rem;
  color: var(--muted);
}
/* Tabler's cross would cover the calendar button of a date field. */
.form-control.is-invalid {
  background-image: none;
}
.invalid-feedback {
  font-size: inherit;
}
.table thead th {
  color: var(--muted);
  font-size: 0.75rem;
}
