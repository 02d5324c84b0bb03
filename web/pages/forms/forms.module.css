.picker {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--space-lg);
}
.picker > * {
  flex: 0 1 20rem;
}
.picker > :last-child {
  flex: none;
  margin-left: auto;
}
.summaries {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(21rem, 100%), 1fr));
  gap: var(--space-lg);
}
.summaries > * {
  break-inside: avoid;
}
.photos > div {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.fieldType {
  display: flex;
  align-items: center;
  gap: 6px;
  margin: calc(-1 * var(--space-sm)) 0 var(--space-md);
}
.texts li {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-sm) 0;
  border-top: 1px solid var(--color-divider);
  font-size: 0.875rem;
}
.texts q {
  overflow-wrap: anywhere;
}
.texts span,
.date {
  white-space: nowrap;
}
.fieldHeader {
  min-width: 4rem;
  white-space: normal;
}
.name {
  min-width: 6.5rem;
}
.text {
  min-width: 11rem;
  max-width: 24rem;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
