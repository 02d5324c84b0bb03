.options {
  display: flex;
  flex-direction: column;
  max-height: 20rem;
  overflow-y: auto;
}
.options button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  min-height: 36px;
  padding: 6px 10px;
  border-radius: 8px;
  font-size: 0.875rem;
  outline-offset: -2px;
}
.options button:hover {
  background: var(--color-background);
}
.options [aria-pressed='true'] {
  color: var(--color-primary);
  font-weight: 500;
}
.range {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-xs) var(--space-xs);
  border-top: 1px solid var(--color-divider);
}
@media screen {
  .printedRange {
    display: none;
  }
}
