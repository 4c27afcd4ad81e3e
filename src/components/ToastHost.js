import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { navigationRef } from '../shell/routing';
import { hideToast } from '../shell/toasts';
import { colors, radii, shadows, sizes, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { TextButton } from './buttons';
import { Icon } from './Icon';
import { Row } from './layout';
import { TONE_ICONS } from './Notice';

function UndoButton({ routeKey, onUndo }) {
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        if (navigationRef.getCurrentRoute()?.key !== routeKey) {
          hideToast();
        }
      }),
    [routeKey],
  );
  return <TextButton label="Undo" onPress={onUndo} />;
}

function renderMessage({ isVisible, text1, props: { tone, ...undoProps } }) {
  const hasUndo = Boolean(undoProps.onUndo);
  return (
    isVisible && (
      <View style={styles.frame}>
        <Row
          role="status"
          style={[
            styles.toast,
            !hasUndo && styles.passive,
            { borderColor: tones[tone].text },
          ]}
        >
          <Icon name={TONE_ICONS[tone]} color={tone} />
          {/* Two lines keep a toast that takes taps within the brand row. */}
          <AppText
            variant="detailStrong"
            numberOfLines={hasUndo ? 2 : undefined}
            style={styles.text}
          >
            {text1}
          </AppText>
          {hasUndo && <UndoButton {...undoProps} />}
        </Row>
      </View>
    )
  );
}

const TOAST_CONFIG = { message: renderMessage };

// On Android the library animates in JavaScript, which would delay the lists.
const NO_ANIMATION = { type: 'timing', duration: 0 };

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={top + spacing.xxs}
      animationConfig={NO_ANIMATION}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  // Taps pass through to the header, so a toast never has to be dismissed.
  passive: { pointerEvents: 'none' },
  text: { flex: 1, marginVertical: spacing.xs },
  toast: {
    minHeight: sizes.touchTarget,
    marginRight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
    borderLeftWidth: 2 * sizes.underline,
    borderRadius: radii.small,
    boxShadow: shadows.floating,
  },
});
