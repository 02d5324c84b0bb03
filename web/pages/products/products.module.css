.shares {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: var(--space-lg);
}
.name {
  min-width: 8rem;
  overflow-wrap: anywhere;
}
.name strong {
  font-weight: 500;
}
.toggle {
  margin: -6px 0;
  padding: 6px 0;
  color: var(--color-primary);
  font: var(--font-label);
}
.toggle:hover {
  text-decoration: underline;
}
