.column {
  display: grid;
  gap: var(--space-md);
  max-width: 40rem;
}
.stack {
  display: grid;
  gap: var(--space-md);
}
