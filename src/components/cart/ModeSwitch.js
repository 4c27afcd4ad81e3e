import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const MODES = {
  scan: { label: 'Scan', icon: 'ScanBarcode' },
  manual: { label: 'Manual', icon: 'SquareCheck' },
};

// Larger labels would leave no room for the title, so icons replace them.
const MAX_LABEL_FONT_SCALE = 1.3;

export function ModeSwitch({ mode, onChange }) {
  const hasIcons = useWindowDimensions().fontScale > MAX_LABEL_FONT_SCALE;
  return (
    <View role="tablist" style={styles.tabs}>
      <View style={styles.track} />
      {Object.entries(MODES).map(([tabMode, { label, icon }]) => {
        const isSelected = tabMode === mode;
        const color = isSelected ? 'primary' : 'onPrimary';
        return (
          <Touchable
            key={tabMode}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(tabMode)}
          >
            <View style={[styles.tab, isSelected && styles.selected]}>
              {hasIcons ? (
                <Icon name={icon} color={color} />
              ) : (
                <AppText variant="detailStrong" color={color}>
                  {label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    marginRight: spacing.xs,
  },
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  tab: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.card },
});
