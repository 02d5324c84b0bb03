.button,
.iconButton {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 38px;
  border-radius: var(--radius-input);
}
.button {
  gap: 6px;
  max-width: 100%;
  padding: 0 14px;
  border: 1px solid transparent;
  font: var(--font-label);
  white-space: nowrap;
}
.button:hover {
  filter: brightness(0.96);
  text-decoration: none;
}
.button:active,
.iconButton:active {
  opacity: 0.75;
}
.button:disabled,
.iconButton:disabled {
  opacity: 0.45;
  cursor: default;
}
.secondary {
  border-color: var(--color-divider);
  background: var(--color-card);
  color: var(--color-text);
}
.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.danger {
  background: var(--color-danger);
  color: var(--color-card);
}
.text {
  color: var(--color-primary);
}
.iconButton {
  flex: none;
  width: 38px;
  color: var(--color-text-secondary);
}
.text:hover,
.iconButton:enabled:hover {
  background: var(--color-info-background);
}
.spinner {
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    rotate: 360deg;
  }
}
