.notification-banner {
  position: fixed;
  inset: var(--spacing-xs) var(--spacing-sm) auto;
  z-index: 10000;
  display: grid;
  grid-template-columns: 1fr var(--sizes-touchTarget);
  box-shadow: var(--shadows-floating);
}

.notification-banner button {
  padding-block: var(--spacing-sm);
  border: 0;
  border-radius: inherit;
  color: inherit;
  font: var(--typography-detail);
  text-align: start;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.notification-banner strong {
  display: block;
  font: var(--typography-strong);
}
