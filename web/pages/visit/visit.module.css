.header {
  margin: -12px -4px;
  padding: 12px 4px;
}
.controls,
.status {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.status a {
  margin-left: auto;
  font: var(--font-label);
}
.key {
  min-width: 18px;
  margin-left: 2px;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 5px;
  font: var(--font-small);
  text-align: center;
}
.scores {
  display: grid;
  grid-template-columns: repeat(8, minmax(0, 1fr));
  gap: var(--space-md);
}
.scores li {
  display: grid;
  align-content: start;
  gap: var(--space-xs);
}
.scores strong {
  font: var(--font-figure);
}
.missedTarget {
  color: var(--color-warning);
  font: var(--font-caption-strong);
}
.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: var(--space-lg);
}
.mainColumn,
.sideColumn {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  min-width: 0;
}
.mainColumn {
  flex: 999 1 26rem;
}
.sideColumn {
  flex: 1 1 17.5rem;
}
.sections {
  columns: 22rem;
  column-gap: var(--space-lg);
}
.sections > section {
  margin-bottom: var(--space-lg);
  break-inside: avoid;
}
.summary {
  padding: 0 var(--space-lg) 10px;
}
.answers {
  padding-bottom: var(--space-xs);
}
.answers li {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 36px;
  padding: 5px var(--space-lg);
  border-top: 1px solid var(--color-divider);
  font-size: 0.875rem;
  line-height: 1.3;
  overflow-wrap: anywhere;
}
.answers li > div {
  flex: 1;
}
.answers li > div > span {
  display: inline-block;
}
.categoryRow {
  background: var(--color-info-background);
  font-weight: 600;
}
.value {
  max-width: 50%;
  font-weight: 500;
  text-align: right;
}
.quote {
  margin-top: var(--space-xs);
  padding-left: var(--space-sm);
  border-left: 3px solid var(--color-divider);
  white-space: pre-wrap;
}
.problemNames {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.facts {
  display: grid;
  gap: var(--space-md);
}
.fact {
  display: flex;
  gap: 10px;
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.fact > :first-child {
  color: var(--color-text-secondary);
}
@media screen and (min-width: 901px) and (min-height: 600px) {
  .header {
    position: sticky;
    top: 0;
    z-index: 1;
    background: var(--color-background);
  }
}
@media screen and (max-width: 1000px) {
  .scores {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
@media screen and (max-width: 480px) {
  .scores {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
/* At a page break, CSS columns split a card in spite of break-inside. */
@media print {
  .sections {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-items: start;
    columns: auto;
  }
}
