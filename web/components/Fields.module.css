.field {
  display: grid;
  align-content: start;
  gap: 6px;
  min-width: 0;
}
.field label {
  font: var(--font-label);
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 40px;
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
  background: var(--color-card);
  outline-offset: -1px;
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}
.error {
  color: var(--color-danger);
  font: var(--font-caption);
}
.search {
  display: flex;
  width: 18rem;
  max-width: 100%;
  align-items: center;
  gap: 6px;
  min-height: 38px;
  padding: 0 var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-background);
  color: var(--color-text-secondary);
}
.search:focus-within {
  outline: 2px solid var(--color-primary);
}
.search input {
  flex: 1;
  min-width: 0;
  border: 0;
  background: none;
  color: var(--color-text);
  outline: none;
}
.field ::placeholder,
.search ::placeholder {
  color: var(--color-text-secondary);
}
