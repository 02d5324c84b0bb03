.summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  gap: var(--space-lg);
}
.total {
  margin-bottom: var(--space-md);
  font: var(--font-page-title);
  font-size: 2rem;
  overflow-wrap: anywhere;
}
.groups {
  max-height: 16rem;
  margin: 0;
  padding: 0 var(--space-lg) var(--space-xs);
  overflow-y: auto;
  list-style: none;
}
.groups li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-lg);
  padding-block: var(--space-sm);
}
.groups li + li {
  border-top: 1px solid var(--color-divider);
}
.name {
  flex: 1;
  min-width: 8rem;
  overflow-wrap: anywhere;
}
.files {
  display: flex;
  justify-content: flex-end;
  gap: var(--space-sm);
  width: 16rem;
}
.figure {
  white-space: nowrap;
}
.missing {
  color: var(--color-danger);
}
.product {
  display: flex;
  align-items: center;
  flex-wrap: wrap;
  gap: var(--space-xs);
}
@media (max-width: 1100px) {
  .summary {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media print {
  .groups {
    max-height: none;
  }
}
