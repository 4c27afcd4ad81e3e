import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MODE_LABELS = { scan: 'Scan', manual: 'Manual' };

// The switch shares its row with the title.
const MAX_FONT_SCALE = 1.3;

export function ModeSwitch({ mode, onChange }) {
  return (
    <View role="tablist" style={styles.tabs}>
      <View style={styles.track} />
      {Object.entries(MODE_LABELS).map(([tabMode, label]) => (
        <Touchable
          key={tabMode}
          role="tab"
          aria-selected={tabMode === mode}
          onPress={() => onChange(tabMode)}
        >
          <View style={[styles.tab, tabMode === mode && styles.selected]}>
            <AppText
              variant="detailStrong"
              color={tabMode === mode ? 'primary' : 'onPrimary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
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
