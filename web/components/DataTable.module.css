.scroller {
  position: relative;
  overflow-x: auto;
  border-radius: 0 0 var(--radius-card) var(--radius-card);
}
.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  line-height: 1.3;
}
.table th,
.table td {
  padding: 6px 10px;
  text-align: left;
}
.table tr > :first-child {
  padding-left: var(--space-lg);
}
.table tr > :last-child {
  padding-right: var(--space-lg);
}
.table th {
  height: 38px;
  color: var(--color-text-secondary);
  font: var(--font-caption);
  font-weight: 500;
  white-space: nowrap;
}
.table th button {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: 24px;
}
.table th button:hover,
.table th[aria-sort] {
  color: var(--color-text);
}
.table td {
  height: 46px;
  border-top: 1px solid var(--color-divider);
}
.table tr {
  break-inside: avoid;
}
.table tbody tr:hover {
  background: color-mix(in srgb, var(--color-background) 50%, transparent);
}
.table .numeric {
  text-align: right;
  white-space: nowrap;
}
.pagination {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-xs);
  padding: 6px var(--space-sm);
  border-top: 1px solid var(--color-divider);
}
@media print {
  .scroller {
    overflow: visible;
  }
  /* This also repeats the header on each page. */
  .table thead {
    break-inside: avoid;
  }
  /* Chromium leaves a button's box out of a repeated header. */
  .table th button {
    display: contents;
  }
  .pagination button {
    display: none;
  }
}
@media screen and (max-width: 1200px) {
  .table th,
  .table td {
    padding-inline: 6px;
  }
}
