.group {
  display: grid;
  gap: var(--space-sm);
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.group legend {
  margin-bottom: 6px;
  padding: 0;
  font: var(--font-label);
}
.group label {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 10px var(--space-md);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-input);
  cursor: pointer;
}
.group label:hover {
  border-color: var(--color-border);
}
.group label:has(:checked) {
  border-color: var(--color-primary);
  background: var(--color-info-background);
}
.group input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
}
.texts {
  display: grid;
  font-weight: 500;
}
.error {
  composes: error from './Fields.module.css';
}
