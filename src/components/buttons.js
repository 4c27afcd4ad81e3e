import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Gloss } from './Gloss';
import { Icon } from './Icon';
import { Column, Columns } from './layout';
import { Touchable } from './Touchable';

const WIDE_WEIGHT = 9;

/** A pill. `variant` is `primary`, `secondary` or `danger`. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  ...props
}) {
  const color = variant === 'secondary' ? 'primary' : 'onPrimary';
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.pill, styles[variant]]}
      {...props}
    >
      <Gloss variant={variant} style={styles.gloss} />
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[color]}
          style={isCompact && StyleSheet.absoluteFill}
        />
      )}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={isCompact ? 'detailStrong' : 'title'}
        color={color}
        style={[styles.pillLabel, isBusy && isCompact && styles.hiddenLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons that stack when the text is large. `isPrimaryWide` widens the primary. */
export function ButtonRow({ isPrimaryWide, children }) {
  return (
    <Columns>
      {Children.map(
        children,
        child =>
          child && (
            <Column
              weight={isPrimaryWide && !child.props.variant ? WIDE_WEIGHT : 1}
              minWidth={sizes.narrowColumn}
            >
              {child}
            </Column>
          ),
      )}
    </Columns>
  );
}

/** It is invisible without its glyph, so it mounts in the same deferred render. */
export function IconButton({ label, icon, color, size, style, ...props }) {
  return useIsFirstFrame() ? (
    <View style={[styles.iconPlaceholder, style]} />
  ) : (
    <Touchable aria-label={label} style={[styles.icon, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

export function TextButton({
  label,
  color = 'primary',
  icon,
  isUnderlined,
  ...props
}) {
  return (
    <Touchable style={styles.text} {...props}>
      <AppText
        variant="detailStrong"
        color={color}
        style={isUnderlined && styles.underline}
      >
        {label}
      </AppText>
      {icon && <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  gloss: { borderRadius: radii.pill },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  secondary: {
    borderWidth: sizes.border,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  pillLabel: { textAlign: 'center' },
  // A compact button has no room for the indicator beside its label.
  hiddenLabel: { color: 'transparent' },
  icon: { alignItems: 'center' },
  iconPlaceholder: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  text: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  underline: { textDecorationLine: 'underline' },
});
