:root {
  color-scheme: light dark;
  --border: 1px solid light-dark(#c9ced8, #3a4450);
  --accent: light-dark(#085ca7, #7db8f2);
  --secondary: light-dark(#5b6472, #a3adbb);
  font:
    14px/1.4 system-ui,
    sans-serif;
  background: light-dark(#d9dde5, #07090c);
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 8px;
}

iframe {
  width: 390px;
  height: 844px;
  border: 10px solid #20242b;
  border-radius: 48px;
}

aside {
  width: 340px;
}

aside:first-of-type {
  order: -1;
}

aside,
section,
article,
.list {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

section {
  padding: 16px;
  border-radius: 14px;
  background: light-dark(#fff, #1a2028);
}

.inbox {
  max-height: 480px;
  overflow-y: auto;
}

article {
  gap: 2px;
  padding-top: 10px;
  border-top: var(--border);
  overflow-wrap: anywhere;
}

h2,
label,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

h2 {
  margin: 0;
  font-size: 15px;
}

a {
  color: var(--accent);
  font-size: 13px;
  font-weight: normal;
}

small {
  display: block;
  color: var(--secondary);
}

code {
  font-size: 17px;
}

button,
select,
input:not([type='checkbox']) {
  min-width: 0;
  padding: 6px 8px;
  border: var(--border);
  border-radius: 8px;
  background: light-dark(#f7f8fa, #232b35);
  font: inherit;
}

button:enabled:hover {
  border-color: var(--accent);
  cursor: pointer;
}

button {
  white-space: nowrap;
}

.list button {
  white-space: normal;
  text-align: left;
}

.row > * {
  flex: auto;
}

[role='alert'] {
  margin: 0;
  color: light-dark(#be2413, #ff9385);
}
