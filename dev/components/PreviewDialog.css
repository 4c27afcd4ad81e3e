.preview-dialog {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: var(--spacing-xl);
  background: var(--colors-scrim);
}

.preview-dialog form {
  display: grid;
  gap: var(--spacing-lg);
  width: min(100%, var(--sizes-dialog));
  padding: var(--spacing-lg);
}

.preview-dialog form > label {
  display: grid;
  gap: var(--spacing-xs);
}

.preview-dialog-actions {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--spacing-sm);
}

.preview-dialog-actions [type='submit'] {
  background: var(--colors-primary);
  color: var(--colors-onPrimary);
}
