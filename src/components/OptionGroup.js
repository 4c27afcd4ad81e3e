import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../theme';
import { mapValues } from '../utils/objects';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A radio group. `labels`, and `optionTones` if given, are keyed by value. */
export function OptionGroup({ label, labels, optionTones, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Object.entries(labels).map(([optionValue, optionLabel]) => {
        const isChecked = optionValue === value;
        const tone = optionTones?.[optionValue] ?? 'info';
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(optionValue)}
            style={[styles.option, isChecked && checkedStyles[tone]]}
          >
            <AppText variant="detailStrong" color={isChecked ? tone : 'text'}>
              {optionLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const checkedStyles = StyleSheet.create(
  mapValues(tones, tone => ({
    borderColor: tone.text,
    backgroundColor: tone.background,
  })),
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: sizes.border,
    borderRadius: radii.small,
  },
});
