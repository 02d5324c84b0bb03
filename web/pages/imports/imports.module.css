.stack {
  display: grid;
  align-content: start;
  gap: var(--space-md);
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.heading {
  margin-bottom: var(--space-xs);
  font: var(--font-row-title);
}
.fileStep {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  align-items: center;
  gap: var(--space-xl);
}
.dropZone {
  border: 2px dashed var(--color-border);
  border-radius: var(--radius-card);
}
.dropZone[data-dragging='true'] {
  border-color: var(--color-primary);
  background: var(--color-info-background);
}
.chips,
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px var(--space-sm);
}
.columnChips {
  display: grid;
  grid-template-columns: 6rem 1fr;
  align-items: baseline;
  gap: var(--space-sm);
}
.more {
  padding: var(--space-sm);
  border-top: 1px solid var(--color-divider);
  text-align: center;
}
.steps {
  display: flex;
  gap: 6px;
  width: 22rem;
}
.steps li {
  flex: 1;
  color: var(--color-text-secondary);
  font: var(--font-small);
}
.steps li::before {
  content: '';
  display: block;
  height: 4px;
  margin-bottom: var(--space-xs);
  border-radius: var(--radius-pill);
  background: var(--color-primary);
}
.steps [aria-current] {
  color: var(--color-primary);
  font: var(--font-chip);
}
.steps [aria-current] ~ li::before {
  background: var(--color-divider);
}
.progress {
  width: min(22rem, 100%);
  margin: var(--space-sm) 0;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  gap: var(--space-lg);
  overflow-wrap: anywhere;
}
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--color-primary);
  background: var(--color-info-background);
}
.choice > span {
  display: grid;
}
.counts {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-lg);
}
.counts > * {
  flex: 1 1 29rem;
}
.counts > :first-child {
  flex-basis: 38rem;
}
.footer {
  position: sticky;
  bottom: var(--space-md);
  display: grid;
  gap: var(--space-sm);
  padding: 10px var(--space-md);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.hint {
  flex: 1;
  text-align: right;
}
