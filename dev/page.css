@font-face {
  font-family: Mulish-Regular;
  src: url('../src/assets/fonts/Mulish-Regular.ttf');
}

@font-face {
  font-family: Mulish-SemiBold;
  src: url('../src/assets/fonts/Mulish-SemiBold.ttf');
}

@font-face {
  font-family: Mulish-Bold;
  src: url('../src/assets/fonts/Mulish-Bold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

html,
#app {
  overflow: clip;
}

#app {
  display: flex;
  flex-direction: column;
}

.preview-surface {
  box-sizing: border-box;
  border-radius: var(--radii-card);
  background: var(--colors-card);
  color: var(--colors-text);
  font: var(--typography-body);
}

.preview-surface h2 {
  margin: 0;
  color: var(--colors-primary);
  font: var(--typography-heading);
}

.preview-surface :where(button, input, select) {
  box-sizing: border-box;
  min-width: 0;
  min-height: var(--control-height, var(--sizes-button));
  padding: 0 var(--spacing-md);
  border: var(--sizes-border) solid var(--colors-fieldBorder);
  border-radius: var(--radii-field);
  background: var(--colors-card);
  color: inherit;
  font: inherit;
}

.preview-surface :where(button) {
  border-color: var(--colors-primary);
  border-radius: var(--radii-pill);
  color: var(--colors-primary);
  font-family: var(--fonts-bold);
  cursor: pointer;
}

.preview-surface button:is(:active, :disabled) {
  opacity: var(--opacities-pressed);
}

.preview-row {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
}

.preview-row > :first-child {
  flex: 1;
}

/* The body is the phone: modals are fixed-position children of the body, and
   its transform makes it their containing block. The breakpoint equals
   MIN_DESKTOP_WIDTH in components/PreviewTools.js. */
@media (min-width: 960px) {
  html {
    display: grid;
    grid-template: minmax(0, 1fr) / 390px 380px;
    align-items: center;
    justify-content: center;
    background: var(--colors-border);
  }

  body {
    height: min(844px, 100vh - 48px);
    transform: translate(0);
  }

  body::after {
    content: '';
    position: fixed;
    inset: 0;
    z-index: 10001;
    border-radius: 20px;
    box-shadow: 0 0 0 10px var(--colors-viewfinder);
    pointer-events: none;
  }
}

/* A phone's multiline input grows with its text. */
#app textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout, as it does on a phone. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
