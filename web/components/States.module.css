.state {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: 40px var(--space-lg);
  text-align: center;
}
.stateIcon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--color-info-background);
  color: var(--color-info);
}
.title {
  font: var(--font-row-title);
}
.message {
  max-width: 28rem;
  color: var(--color-text-secondary);
}
.skeleton {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-lg);
}
.skeleton div {
  border-radius: var(--radius-input);
  background: var(--color-divider);
  animation: pulse 0.9s ease-in-out infinite alternate;
}
.result {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
}
.result[aria-busy='true'] {
  opacity: 0.45;
  transition: opacity 0.1s 0.15s;
}
@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
