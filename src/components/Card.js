import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Column } from './layout';

export function CardTitle({ color = 'primary', ...props }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="strong"
      color={color}
      {...props}
    />
  );
}

export function Card({ title, style, children }) {
  return (
    <View style={[cardStyles.surface, cardStyles.body, style]}>
      {title && <CardTitle>{title}</CardTitle>}
      {children}
    </View>
  );
}

/** A Column with a grey label over a bold `value`, or over `children`. */
export const LabeledValue = memo(function LabeledValue({
  label,
  value,
  children,
}) {
  return (
    <Column minWidth={sizes.narrowColumn}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {children ?? <AppText variant="strong">{value}</AppText>}
    </Column>
  );
});

export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  body: { padding: spacing.md, gap: spacing.sm },
  listRow: { padding: spacing.md, gap: spacing.xxs, marginBottom: spacing.sm },
});
