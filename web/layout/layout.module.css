.frame {
  display: flex;
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 20px;
  width: 14.5rem;
  height: 100vh;
  padding: 20px var(--space-md) var(--space-md);
  overflow-y: auto;
  border-right: 1px solid var(--color-divider);
  background: var(--color-card);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 10px;
  font-size: 1.25rem;
  font-weight: 700;
}
.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
}
.navigation a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: var(--radius-input);
  color: var(--color-text-secondary);
  font-weight: 400;
  text-decoration: none;
  white-space: nowrap;
}
.navigation a:hover {
  background: var(--color-background);
}
.navigation a[aria-current] {
  background: var(--color-info-background);
  color: var(--color-primary);
  font-weight: 500;
}
.linkLabel {
  flex: 1;
}
.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-md) 0 0 14px;
  border-top: 1px solid var(--color-divider);
  font: var(--font-label);
}
.account div {
  min-width: 0;
}
.account p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
  max-width: 105rem;
  padding: var(--space-xl) 28px;
  outline: none;
}
.skipLink {
  position: fixed;
  top: var(--space-sm);
  left: var(--space-sm);
  z-index: 3;
  padding: var(--space-md);
  border-radius: var(--radius-input);
  background: var(--color-card);
}
.skipLink:not(:focus) {
  clip-path: inset(50%);
}
.centered {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xl);
  min-height: 100vh;
  padding: var(--space-lg);
}
.centeredCard {
  width: min(100%, 25rem);
  padding: 28px;
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
  overflow-wrap: anywhere;
}
.centeredCard,
.centeredCard form {
  display: grid;
  gap: var(--space-md);
}
.centeredCard h1 {
  font: var(--font-figure);
}
.centeredCard h1 + p {
  color: var(--color-text-secondary);
}

@media screen and (max-width: 1200px) {
  .sidebar {
    width: 13.5rem;
    padding-inline: var(--space-sm);
  }
  .content {
    padding-inline: var(--space-lg);
  }
}
@media screen and (max-width: 900px) {
  .frame {
    flex-direction: column;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: var(--space-sm);
    width: auto;
    height: auto;
    padding: var(--space-sm);
  }
  .navigation {
    flex-basis: 100%;
    flex-direction: row;
    order: 1;
    overflow-x: auto;
  }
  .account {
    max-width: 50%;
    padding: 0;
    border: 0;
  }
  .content {
    padding: var(--space-lg);
  }
}
@media print {
  .frame {
    display: block;
  }
  .content {
    padding: 0;
    zoom: 0.7;
  }
}
