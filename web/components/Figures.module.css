.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: var(--space-sm);
}
.figures > div {
  padding: 10px var(--space-md);
  border-radius: var(--radius-input);
  background: var(--color-background);
}
.figures dd {
  font: var(--font-figure);
  font-size: 1.125rem;
  overflow-wrap: anywhere;
}
