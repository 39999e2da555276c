.muted {
  color: var(--muted);
}
.multiline {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.identifier,
.plate {
  font-family: var(--tblr-font-monospace);
  font-size: 0.9em;
}
.plate {
  display: inline-block;
  padding: 0.1em 0.5em;
  border: 1px solid #cbd5e1;
  border-radius: 6px;
  background: #fff;
  color: var(--navy);
  font-weight: 700;
  line-height: 1.4;
  white-space: nowrap;
}

.pill,
.notice,
.icon-tile {
  background: color-mix(in srgb, var(--tone) 12%, transparent);
}
.tone-accent:is(.pill, .notice, .icon-tile),
.tone-accent > .icon-tile {
  background: color-mix(in srgb, var(--amber) 16%, transparent);
}
.pill {
  display: inline-flex;
  align-items: center;
  gap: 0.35em;
  padding: 0.15em 0.65em;
  border-radius: 1em;
  color: var(--tone);
  font-size: 0.85rem;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  display: flex;
  align-items: baseline;
  gap: 0.75rem;
  padding: 0.85rem 1.1rem;
  border-radius: 12px;
}
.notice > i {
  color: var(--tone);
}
.notice > div {
  flex: 1;
  min-width: 0;
}
.icon-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 12px;
  color: var(--tone);
  font-size: 1.1rem;
  font-weight: 700;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  padding: 2.5rem 1rem;
  text-align: center;
}
.empty-state h2 {
  margin: 0;
  font-size: 1.15rem;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9.5rem, 1fr));
  gap: 1rem;
}
a.tile,
a.tile:hover {
  flex-direction: row;
  align-items: center;
  gap: 0.85rem;
  padding: 1rem;
  color: var(--muted);
}
a.tile:hover {
  border-color: var(--tone);
  box-shadow: none;
}
.tile strong {
  display: block;
  color: var(--text);
  font-size: 1.6rem;
  line-height: 1.1;
}

.hero {
  padding: 1.5rem;
  border-radius: 16px;
  background: linear-gradient(120deg, #1d4ed8, #1e3a8a);
  color: #fff;
  --muted: #dbeafe;
}
.hero a {
  color: inherit;
  text-decoration: underline;
}
.hero h2 {
  margin-bottom: 1.25rem;
  font-size: 1.4rem;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 12rem), 1fr));
  gap: 0.85rem 1.25rem;
  margin: 0;
}
.facts dt {
  color: var(--muted);
  font-size: 0.85rem;
  font-weight: 400;
}
.facts dd {
  margin: 0;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.entry {
  display: flex;
  gap: 1rem;
  padding: 1rem 1.25rem;
}
.entry + .entry {
  border-top: 1px solid var(--border);
}
.entry > div {
  flex: 1;
  min-width: 0;
}
.entry h3 {
  margin-bottom: 0.5rem;
  font-size: 1rem;
}
.entry .icon-tile {
  width: 2rem;
  height: 2rem;
  font-size: 0.9rem;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr));
  gap: 1rem;
}
.photos figure {
  margin: 0;
}
.photos img {
  width: 100%;
  margin-bottom: 0.35rem;
  border-radius: 10px;
  background: var(--inset);
  aspect-ratio: 4 / 3;
  object-fit: cover;
}
.paper {
  max-height: 8rem;
  padding: 0.5rem;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: #fff;
  object-fit: contain;
}
.guide-image {
  width: 22rem;
  padding: 0.75rem;
  border-radius: 12px;
  background: #f4f4f5;
}

.table td {
  max-width: 22rem;
  overflow-wrap: break-word;
}
.changes {
  display: grid;
  grid-template-columns: fit-content(40%) minmax(0, 1fr);
  gap: 0.15rem 1rem;
  margin: 0.35rem 0 0;
}
.changes dt {
  color: var(--muted);
  font-weight: 400;
}
.changes dd {
  margin: 0;
  overflow-wrap: anywhere;
}
.changes del {
  color: var(--muted);
}

.confirmation {
  width: min(28rem, 92vw);
  padding: 1.5rem;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  text-align: left;
}
.confirmation::backdrop {
  background: #000000a6;
}
