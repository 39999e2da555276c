.shell {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  border-right: 1px solid var(--border);
  background: var(--navy);
  color: var(--text);
}
.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  padding: 1.25rem 0.75rem;
  overflow-y: auto;
}
.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  padding-inline: 0.75rem;
  color: var(--text);
  font-size: 1.5rem;
  font-weight: 700;
  text-decoration: none;
}
.brand b {
  color: var(--amber);
  font-weight: inherit;
}
.sidebar nav {
  flex: 1;
  margin-block: 1rem;
}
.sidebar h2 {
  margin: 1rem 0.75rem 0.25rem;
  color: var(--muted);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  line-height: 1.5;
  text-transform: uppercase;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 0.7rem;
  padding: 0.5rem 0.75rem;
  border-radius: 10px;
  color: var(--text);
  text-decoration: none;
  white-space: nowrap;
}
.sidebar nav a i {
  color: var(--muted);
}
.sidebar nav a:hover,
.sidebar nav a[aria-current] {
  background: var(--card);
}
.sidebar nav a[aria-current],
.sidebar nav a[aria-current] i {
  color: var(--accent);
  font-weight: 600;
}
.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  padding-left: 0.75rem;
}

.content {
  width: 100%;
  max-width: 84rem;
  margin-inline: auto;
  padding: 1.25rem 2rem 3rem;
}
.global-search {
  max-width: 34rem;
}
.title-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
.title-row h1 {
  margin: 0;
  font-size: 1.75rem;
  font-weight: 700;
  overflow-wrap: anywhere;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1.25rem;
}
.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 22rem;
  align-items: start;
  gap: 1.25rem;
}
.narrow {
  max-width: 44rem;
}
.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  gap: 1rem 1.25rem;
}
.filters {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
  align-items: end;
  gap: 0.75rem;
}
.filters .inline {
  grid-column: 1 / -1;
  gap: 0.5rem 1.25rem;
}
.centered-page {
  display: grid;
  grid-template-columns: min(25rem, 100%);
  place-content: center;
  gap: 1.5rem;
  min-height: 100vh;
  padding: 1rem;
  background: var(--navy);
  color: var(--text);
}
.centered-page .brand {
  justify-content: center;
  font-size: 2rem;
}

@media (width < 75rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 55rem) {
  .shell {
    display: block;
  }
  .sidebar-content {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    height: auto;
    padding-block: 0.75rem 0.5rem;
  }
  .sidebar nav {
    display: flex;
    grid-area: 2 / 1 / 3 / 3;
    margin-block: 0.5rem 0;
    overflow-x: auto;
  }
  .sidebar h2 {
    display: none;
  }
  .table {
    min-width: 44rem;
  }
  .account {
    justify-content: end;
  }
  .content {
    padding-inline: 1rem;
  }
}

@media print {
  .shell {
    display: block;
  }
  .sidebar,
  .global-search,
  .btn {
    display: none;
  }
}
