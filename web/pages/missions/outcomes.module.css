.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: var(--space-lg);
}
.methods {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(28rem, 100%), 1fr));
  gap: var(--space-lg);
}
.outcome {
  display: grid;
  gap: var(--space-lg);
}
.success {
  --verdict-color: var(--color-success);
}
.danger {
  --verdict-color: var(--color-danger);
}
.textSecondary {
  --verdict-color: var(--color-text-secondary);
}
.verdict {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font: var(--font-header);
}
.verdict > span,
.difference strong {
  color: var(--verdict-color);
}
.groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: var(--space-sm);
}
.groups > div {
  display: grid;
  align-content: start;
  gap: 2px;
  padding: var(--space-md);
  border-radius: var(--radius-input);
  background: var(--color-background);
}
.groups dt,
.difference,
.method h3 {
  font: var(--font-label);
}
.figure {
  font: var(--font-figure);
}
.progress {
  display: grid;
  gap: 6px;
  margin-bottom: var(--space-xs);
  font: var(--font-value);
}
.difference {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: var(--space-sm);
}
.difference strong {
  font: var(--font-value);
}
.plot {
  position: relative;
  height: 2px;
  margin: var(--space-lg) 0 var(--space-xl);
  background: var(--color-divider);
}
.plot > span {
  position: absolute;
  top: 50%;
  border-radius: var(--radius-pill);
  background: var(--verdict-color);
  translate: -50% -50%;
}
.plot > .band {
  height: 8px;
  opacity: 0.4;
  translate: 0 -50%;
}
.plot > .zero {
  width: 2px;
  height: 20px;
  background: var(--color-text);
}
.zero::after {
  content: '0';
  position: absolute;
  top: 100%;
  left: 50%;
  color: var(--color-text-secondary);
  font: var(--font-small);
  translate: -50% 0;
}
.dot {
  width: 14px;
  height: 14px;
}
.notes {
  display: grid;
  gap: var(--space-xs);
  padding-top: var(--space-md);
  border-top: 1px solid var(--color-divider);
}
.method {
  display: flex;
  gap: var(--space-md);
}
.method > span {
  color: var(--color-primary);
}
