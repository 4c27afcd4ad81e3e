import {
  colors,
  fonts,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
} from '../src/theme';

function setVariables(groups, formatValue) {
  for (const [groupName, tokens] of Object.entries(groups)) {
    for (const [tokenName, value] of Object.entries(tokens)) {
      document.documentElement.style.setProperty(
        `--${groupName}-${tokenName}`,
        formatValue(value),
      );
    }
  }
}

/** Exposes src/theme to CSS: `colors.primary` is `var(--colors-primary)`. */
export function setThemeVariables() {
  setVariables({ colors, fonts, opacities, shadows }, String);
  setVariables({ radii, sizes, spacing }, length => `${length}px`);
  setVariables(
    { typography },
    ({ fontSize, lineHeight, fontFamily }) =>
      `${fontSize}px/${lineHeight}px ${fontFamily}`,
  );
}
