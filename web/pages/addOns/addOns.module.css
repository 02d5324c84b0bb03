.form {
  display: grid;
  gap: var(--space-lg);
}
.secret {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: var(--space-md);
}
.code {
  margin: 0;
  padding: var(--space-md);
  border-radius: var(--radius-input);
  background: var(--color-background);
  font:
    0.8125rem/1.5 ui-monospace,
    monospace;
  white-space: pre-wrap;
}
.secret .code {
  user-select: all;
}
.payload {
  composes: code;
  max-height: 20rem;
  overflow-y: auto;
}
.longText {
  min-width: 10rem;
  overflow-wrap: anywhere;
  white-space: normal;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}
.rowActions {
  display: flex;
  justify-content: flex-end;
  gap: var(--space-xs);
}
