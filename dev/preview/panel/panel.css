:root {
  --card: light-dark(#fff, #161f28);
  --inset: light-dark(#eef2f5, #202b36);
  --muted: light-dark(#5f6c77, #96a3ae);
  --accent: light-dark(#0b6e6e, #5cc8c2);

  background: light-dark(#e4eaee, #0b1015);
  color: light-dark(#1f2d38, #f2f5f7);
  color-scheme: light dark;
  accent-color: var(--accent);
  font: 14px/1.4 Roboto;
}

* {
  box-sizing: border-box;
  margin: 0;
}

#workbench {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100vh;
  padding: 0 24px;
}

.phone {
  flex: none;
  height: min(868px, 100vh - 24px);
  padding: 12px;
  border-radius: 52px;
  background: #14171b;
  box-shadow:
    inset 0 0 0 2px #464c54,
    0 24px 60px rgb(10 20 30 / 28%);

  iframe {
    width: 390px;
    height: 100%;
    border: 0;
    border-radius: 40px;
    background: var(--card);
  }
}

aside {
  flex: 0 1 660px;
  height: min(868px, 100vh - 24px);
  padding-top: 16px;
  overflow-y: auto;

  header {
    margin-bottom: 16px;
  }
}

h1 {
  font-size: 22px;
}

h2 {
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

p,
small {
  display: block;
  color: var(--muted);
}

.cards {
  columns: 280px;
  gap: 12px;
}

section {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}

button,
select,
textarea,
:where(footer) label {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--inset);
  color: inherit;
  font: inherit;
}

button,
:where(footer) label {
  cursor: pointer;

  &:hover:not(:disabled) {
    color: var(--accent);
  }

  &:disabled {
    cursor: default;
    opacity: 0.5;
  }
}

.login,
textarea {
  width: 100%;
  margin-top: 6px;
  text-align: left;
  resize: vertical;
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 36px;

  input {
    width: 18px;
    height: 18px;
  }

  select {
    width: 110px;
    padding: 5px 8px;
  }
}

footer {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 10px;

  > * {
    flex: auto;
    font-size: 13px;
    font-weight: 500;
    text-align: center;
  }
}

summary {
  padding: 6px 0;
  list-style: none;
  cursor: pointer;
}

pre {
  padding: 10px;
  border-radius: 8px;
  background: var(--inset);
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
