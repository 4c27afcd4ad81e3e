import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/buttons';
import { FieldError } from '../../components/fields';
import { SplitRow } from '../../components/layout';
import { isSignature } from '../../domain/signatures';
import { useOperations, useServices } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { colors, opacities, radii, sizes, spacing } from '../../theme';

/** `ref.readPng()` gives the signature, null for no ink, or '' for stray marks. */
export function SignatureField({
  ref,
  label,
  activateLabel,
  clearLabel,
  errorMessage,
  onClear,
  ...padProps
}) {
  const { SignaturePad, logger } = useServices();
  const { readSignature } = useOperations();
  const padRef = useRef(null);
  const [isActive, setIsActive] = useState(false);

  useImperativeHandle(ref, () => ({
    async readPng() {
      const drawing = await readSignature(padRef.current);
      return drawing && (isSignature(drawing.strokes) ? drawing.png : '');
    },
  }));

  function activatePad() {
    Keyboard.dismiss();
    setIsActive(true);
  }

  function handlePadError(error) {
    logger.logError('drawSignature', error);
    onClear();
    if (isActive) {
      showToast('The signature pad restarted. Sign again.', 'warning');
    }
  }

  // It takes every touch, so a scroll that starts here never draws. It is not a
  // Touchable, whose double-tap guard would block the start of the first stroke.
  const overlay = (
    <Pressable
      role="button"
      aria-label={activateLabel}
      onPress={activatePad}
      style={({ pressed }) => [styles.overlay, pressed && styles.pressed]}
    >
      <AppText variant="title" color="primary">
        Tap to sign
      </AppText>
    </Pressable>
  );

  return (
    <View>
      <SplitRow style={styles.header}>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <TextButton
          label="Clear"
          aria-label={clearLabel}
          disabled={!isActive}
          onPress={() => {
            padRef.current.clearSignature();
            onClear();
          }}
        />
      </SplitRow>
      <View style={[styles.pad, errorMessage && styles.invalid]}>
        <View style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}>
          <SignaturePad
            ref={padRef}
            label={label}
            onError={handlePadError}
            {...padProps}
          />
        </View>
        {!isActive && overlay}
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
  inactive: { pointerEvents: 'none' },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  pressed: { opacity: opacities.pressed },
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
