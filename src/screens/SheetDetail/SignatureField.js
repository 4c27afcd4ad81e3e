import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/buttons';
import { FieldError } from '../../components/fields';
import { SplitRow } from '../../components/layout';
import { useServices } from '../../hooks/useRuntime';
import { colors, radii, sizes, spacing } from '../../theme';

export function SignatureField({
  padRef,
  label,
  clearLabel,
  errorMessage,
  onClear,
  ...padProps
}) {
  const { SignaturePad } = useServices();
  return (
    <View>
      <SplitRow style={styles.header}>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <TextButton
          label="Clear"
          aria-label={clearLabel}
          onPress={() => {
            padRef.current.clearSignature();
            onClear();
          }}
        />
      </SplitRow>
      <View style={[styles.pad, errorMessage && styles.invalid]}>
        <SignaturePad ref={padRef} label={label} {...padProps} />
        <View style={styles.baseline} />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm },
  pad: {
    height: sizes.signaturePad,
    marginBottom: spacing.xs,
    borderColor: colors.titleRow,
    borderStyle: 'dashed',
    borderWidth: sizes.border,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  invalid: { borderColor: colors.danger },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xl,
    height: sizes.border,
    backgroundColor: colors.fieldBorder,
    pointerEvents: 'none',
  },
});
