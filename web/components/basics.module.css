.icon {
  display: inline-block;
  flex: none;
  width: 1em;
  font-family: MaterialDesignIcons;
  font-weight: 400;
  line-height: 1;
}
.icon::before {
  content: attr(data-glyph);
}
.card {
  min-width: 0;
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.cardHeader,
.pageHeader {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-lg);
  overflow-wrap: anywhere;
}
.cardHeader {
  padding: 14px var(--space-lg) var(--space-xs);
  break-after: avoid;
}
.cardHeader h2 {
  font: var(--font-row-title);
}
.cardHeader > .actions:only-child {
  flex: 1;
  justify-content: space-between;
}
.cardBody {
  padding: var(--space-lg);
}
.cardHeader + .cardBody {
  padding-top: var(--space-sm);
}
.pageHeader h1 {
  font: var(--font-page-title);
}
.pageHeader p {
  min-height: 1lh;
}
.backLink {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 24px;
  font: var(--font-label);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  max-width: 100%;
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) 9px;
  border-radius: var(--radius-pill);
  font: var(--font-chip);
  white-space: nowrap;
  vertical-align: middle;
}
.chips {
  display: inline-flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  vertical-align: middle;
}
.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-button);
  font: var(--font-label);
}
.noticeText {
  flex: 1;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.neutral {
  background: var(--color-background);
  color: var(--color-text-secondary);
}
.info {
  background: var(--color-info-background);
  color: var(--color-info);
}
.success {
  background: var(--color-success-background);
  color: var(--color-success);
}
.warning {
  background: var(--color-warning-background);
  color: var(--color-warning);
}
.danger {
  background: var(--color-danger-background);
  color: var(--color-danger);
}
.track {
  height: 8px;
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--color-divider);
}
.track div {
  height: 100%;
  border-radius: inherit;
}
.segments {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 2px;
  padding: 3px;
  border-radius: var(--radius-input);
  background: var(--color-background);
}
.segments button {
  min-height: 32px;
  padding: 0 var(--space-md);
  border-radius: 8px;
  color: var(--color-text-secondary);
  font: var(--font-label);
}
.segments button:hover {
  color: var(--color-text);
}
.segments [aria-pressed='true'] {
  background: var(--color-card);
  box-shadow: var(--shadow-card);
  color: var(--color-primary);
}
@media print {
  .card {
    border: 1px solid var(--color-divider);
    box-shadow: none;
  }
  /* The selected tab and the search text stay, because they say what a printed list holds. */
  .cardHeader .actions :is(a, button):not([aria-pressed='true']),
  .cardHeader .actions label:has(:placeholder-shown) {
    display: none;
  }
}
