import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill } from '../layout';
import { Touchable } from '../Touchable';
import { DialogFrame } from './DialogFrame';

/** Each option is `{ label, value }`, with an optional `icon`, `color` and `detail`. */
export function OptionsDialog({ title, options, isAnchored, onClose }) {
  return (
    <DialogFrame
      title={title}
      isAnchored={isAnchored}
      onDismiss={() => onClose(null)}
    >
      {options.map(({ label, value, icon, color, detail }) => (
        <Touchable
          key={value}
          aria-label={label}
          accessibilityHint={detail}
          onPress={() => onClose(value)}
          style={styles.option}
        >
          {icon && <Icon name={icon} color={color} />}
          <Fill>
            <AppText variant="title" color={color}>
              {label}
            </AppText>
            {detail && (
              <AppText variant="detail" color="secondary">
                {detail}
              </AppText>
            )}
          </Fill>
        </Touchable>
      ))}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.headerRow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderColor: colors.border,
    borderTopWidth: sizes.border,
  },
});
