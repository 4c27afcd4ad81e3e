import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Touchable } from './Touchable';

export function UnderlineTab({ isSelected, style, ...props }) {
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={[styles.tab, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderBottomWidth: sizes.underline,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
});
