.list {
  margin: 0 calc(-1 * var(--space-sm));
}
.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 6px var(--space-md);
  width: 100%;
  padding: 7px var(--space-sm) 9px;
  border-radius: var(--radius-input);
  font-size: 0.875rem;
  line-height: 1.3;
  break-inside: avoid;
}
.row > :last-child {
  grid-column: 1 / -1;
}
button.row:hover {
  background: var(--color-background);
}
button.row[aria-pressed='true'] {
  background: var(--color-info-background);
}
.label {
  overflow-wrap: anywhere;
}
.text {
  font: var(--font-caption-strong);
}
