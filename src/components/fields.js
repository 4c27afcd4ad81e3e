import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useWedgeInput } from '../hooks/useWedgeScanner';
import { colors, radii, sizes, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FieldError({ message }) {
  useAnnouncement(message, message);
  return message ? (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  ) : null;
}

function FieldFrame({ label, errorMessage, children }) {
  return (
    <View style={styles.frame}>
      {label && (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

/** `accessory` is a control inside the field's trailing edge. */
export const TextField = memo(function TextField({
  label,
  isLabelHidden,
  icon,
  accessory,
  errorMessage,
  isStrong,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const inputProps = useWedgeInput({
    ...props,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  });
  return (
    <FieldFrame label={!isLabelHidden && label} errorMessage={errorMessage}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          errorMessage && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          // iOS keeps a multiline input above the keyboard only if it does not scroll.
          scrollEnabled={!inputProps.multiline}
          style={[styles.input, isStrong && styles.strongInput]}
          {...inputProps}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
});

/** For tags, serials and searches, which the keyboard must not rewrite. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
};

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

/** Looks like a field, and opens a dialog to change its `value`. */
export function PickerField({
  label,
  isLabelHidden,
  value,
  icon,
  errorMessage,
  onPress,
}) {
  return (
    <FieldFrame label={!isLabelHidden && label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, styles.picker, errorMessage && styles.invalid]}
      >
        {icon && <Icon name={icon} color="text" />}
        <AppText variant="strong" numberOfLines={2} style={styles.pickerValue}>
          {value}
        </AppText>
        {!icon && <Icon name="ChevronDown" color="secondary" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * sizes.border,
    paddingLeft: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: sizes.border,
    borderRadius: radii.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  strongInput: { fontFamily: typography.strong.fontFamily },
  picker: { paddingRight: spacing.sm },
  pickerValue: { flexGrow: 1 },
});
