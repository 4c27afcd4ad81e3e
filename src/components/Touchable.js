import { useContext, useState } from 'react';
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
  onPressIn,
  ...props
}) {
  const blockSecondTap = useContext(DoubleTapContext);
  const wedgeScope = useContext(WedgeContext);
  // A style function would also render on each change of hover and focus.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPressIn={() => {
        setIsPressed(true);
        onPressIn?.();
      }}
      onPressOut={() => setIsPressed(false)}
      onPress={event => {
        blockSecondTap(event);
        wedgeScope?.ensureFocus();
        onPress();
      }}
      style={[
        styles.target,
        style,
        isPressed && styles.pressed,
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
