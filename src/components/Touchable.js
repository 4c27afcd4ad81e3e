import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { WedgeContext } from '../hooks/useWedgeScanner';
import { opacities, sizes } from '../theme';
import { DoubleTapContext } from './DoubleTapGuard';

/** A control of at least the minimum touch size that dims while pressed. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  onPress,
  ...props
}) {
  const blockSecondTap = useContext(DoubleTapContext);
  const wedgeScope = useContext(WedgeContext);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => {
        blockSecondTap(event);
        wedgeScope?.ensureFocus();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
