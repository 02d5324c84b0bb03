.overview {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  container-type: inline-size;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(8, 1fr);
  gap: 10px;
}
.tile {
  display: grid;
  align-content: space-between;
  gap: 6px;
  padding: var(--space-md) 10px;
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.tile:hover {
  box-shadow: 0 0 0 1px var(--color-border);
}
.tile[aria-pressed='true'] {
  box-shadow: 0 0 0 2px var(--color-primary);
  outline-offset: 4px;
}
.tileLabel {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-caption);
  white-space: nowrap;
}
.tileLabel > :first-child {
  color: var(--color-primary);
}
.tileLabel > :nth-child(3) {
  margin-left: auto;
  color: var(--color-target-missed);
}
.tileFigures {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
}
.tileFigures strong {
  font: var(--font-figure);
}
.rise,
.fall {
  display: inline-flex;
  align-items: center;
  font: var(--font-caption-strong);
}
.rise {
  color: var(--color-success);
}
.fall {
  color: var(--color-danger);
}
.charts {
  display: grid;
  grid-template-columns: minmax(0, 9fr) minmax(18.5rem, 5fr);
  gap: var(--space-lg);
  break-inside: avoid;
}
.tooltip {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--color-text);
  color: var(--color-card);
  font: var(--font-caption-strong);
}
.bars {
  display: grid;
  gap: 18px;
  padding-top: var(--space-xs);
}
.bars p {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-md);
  margin-bottom: 5px;
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}
.bars p > :last-child {
  flex: none;
}
.cardLink {
  font: var(--font-caption-strong);
}
.name {
  min-width: 8rem;
  overflow-wrap: anywhere;
}
.belowTarget,
.farBelowTarget {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  color: var(--color-warning);
  vertical-align: middle;
}
.farBelowTarget {
  margin-right: -8px;
  padding: 3px 8px 3px 6px;
  border-radius: var(--radius-pill);
  background: var(--color-danger-background);
  color: var(--color-danger);
  font-weight: 500;
}
.flags {
  display: flex;
  gap: var(--space-xs);
}
@container (width < 70rem) {
  .tiles {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
@container (width < 40rem) {
  .tiles {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .charts {
    grid-template-columns: minmax(0, 1fr);
  }
}
