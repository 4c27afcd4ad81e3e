import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

const scaledRules = new window.CSSStyleSheet();
document.adoptedStyleSheets.push(scaledRules);

/** Imitates a phone's text size setting, which react-native-web lacks. */
export function applyFontScale(fontScale) {
  const { cssRules } = document.getElementById('react-native-stylesheet').sheet;
  scaledRules.replaceSync(
    [...cssRules]
      .flatMap(({ selectorText, style }) =>
        SCALED_PROPERTIES.filter(name =>
          style?.getPropertyValue(name).endsWith('px'),
        ).map(name => {
          const size = parseFloat(style.getPropertyValue(name)) * fontScale;
          return `${selectorText} { ${name}: ${size}px; }`;
        }),
      )
      .join('\n'),
  );
  // react-native-web resets this when the window is resized.
  Dimensions.get('window').fontScale = fontScale;
}
