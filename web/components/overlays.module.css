.dialog {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  width: 32rem;
  padding: 20px var(--space-xl) var(--space-xl);
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
  color: inherit;
  overflow-wrap: anywhere;
}
.wideDialog {
  composes: dialog;
  width: 76rem;
}
.dialog::backdrop {
  background: var(--color-scrim);
}
.dialogHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
}
.dialogHeader h2 {
  font: var(--font-header);
}
.dialogActions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-sm);
}
.popover {
  position: relative;
}
.popoverText {
  max-width: 13rem;
  overflow: hidden;
  text-overflow: ellipsis;
}
.panel {
  position: absolute;
  top: calc(100% + 6px);
  left: 0;
  z-index: 2;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  width: 16rem;
  padding: var(--space-sm);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-button);
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
}
.popover:nth-last-child(-n + 3):not(:first-child) .panel {
  right: 0;
  left: auto;
}
.toasts {
  position: fixed;
  bottom: var(--space-xl);
  left: 50%;
  z-index: 4;
  max-width: min(30rem, 90vw);
  border-radius: var(--radius-button);
  box-shadow: var(--shadow-floating);
  translate: -50%;
  pointer-events: none;
}
@media (max-width: 600px) {
  .panel {
    position: fixed;
    inset: auto 0 0;
    width: auto;
  }
}
