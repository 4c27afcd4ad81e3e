.side-panel {
  --control-height: 32px;
  position: absolute;
  top: 0;
  left: calc(100% + 40px);
  width: 340px;
  max-height: 100%;
  padding: var(--spacing-lg);
  overflow-y: auto;
  overflow-wrap: anywhere;
  box-shadow: var(--shadows-card);
}

.side-panel,
.side-panel :is(form, ol) {
  display: grid;
  gap: var(--spacing-xs);
}

.side-panel > h2 + form {
  margin-top: var(--spacing-sm);
}

.side-panel h3 {
  margin: var(--spacing-md) 0 0;
  font: var(--typography-strong);
}

.side-panel :is(p, ol) {
  margin: 0;
  padding: 0;
  font: var(--typography-detail);
  list-style: none;
}

.side-panel p {
  color: var(--colors-secondaryText);
}

.side-panel-durations > button {
  flex: 1;
}
