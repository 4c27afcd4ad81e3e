import { StyleSheet, Text } from 'react-native';
import { colors, tones, typography } from '../theme';
import { mapValues } from '../utils/objects';

/** `variant` is a key of `typography`; `color` is a tone or a key of TEXT_COLORS. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  return (
    <Text
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

export const TEXT_COLORS = {
  text: colors.text,
  secondary: colors.secondaryText,
  primary: colors.primary,
  onPrimary: colors.onPrimary,
  ...mapValues(tones, tone => tone.text),
};

const variantStyles = StyleSheet.create(
  mapValues(typography, font => ({ ...font, flexShrink: 1 })),
);
const colorStyles = StyleSheet.create(
  mapValues(TEXT_COLORS, color => ({ color })),
);
