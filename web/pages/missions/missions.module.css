.selectionBar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-card);
}
.selectedCount {
  flex: 1;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 20px;
  font: var(--font-label);
  cursor: pointer;
}
.checkbox input,
.selectable td input {
  display: block;
  width: 18px;
  height: 18px;
  margin: 0;
  cursor: pointer;
}
.selectable td:is(:first-child, :last-child) {
  width: 1px;
}
.selectable td :is(input, button) {
  scroll-margin-top: 4.5rem;
}
.selectable tr:has(input:checked) td {
  background: color-mix(in srgb, var(--color-info-background) 55%, transparent);
}
.title {
  min-width: 10rem;
  color: var(--color-primary);
  font-weight: 500;
  overflow-wrap: anywhere;
}
.title:hover {
  text-decoration: underline;
}
.progress {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  max-width: 32rem;
  font: var(--font-caption);
}
.progress > :last-child {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.facts > div {
  display: grid;
  grid-template-columns: 7rem 1fr;
  align-items: baseline;
  padding: var(--space-sm) 0;
  border-top: 1px solid var(--color-divider);
  white-space: pre-line;
}
.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-md);
}
.visits {
  display: grid;
  gap: var(--space-sm);
}
.visits button {
  min-height: 44px;
  white-space: normal;
}
.visits button > :last-child {
  margin-left: auto;
}
.form {
  display: grid;
  gap: var(--space-lg);
}
.form .checkbox {
  gap: var(--space-sm);
}
.form > button {
  justify-self: end;
}
@media print {
  .selectable :is(th, td):is(:first-child, :last-child) {
    display: none;
  }
}
