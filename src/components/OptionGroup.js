import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { toneBackgrounds } from './chips';
import { Icon } from './Icon';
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
            style={[styles.option, isChecked && toneBackgrounds[tone]]}
          >
            {isChecked && (
              <Icon
                name="Check"
                color={tone}
                size={sizes.smallIcon}
                style={styles.mark}
              />
            )}
            <AppText variant="detailStrong" color={isChecked ? tone : 'text'}>
              {optionLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The background shows through the gaps as dividers.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: sizes.border,
    overflow: 'hidden',
    backgroundColor: colors.fieldBorder,
    borderColor: colors.fieldBorder,
    borderWidth: sizes.border,
    borderRadius: radii.field,
  },
  option: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
  },
  mark: { position: 'absolute', top: spacing.xxs, left: spacing.xs },
});
