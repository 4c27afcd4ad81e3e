import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, sizes, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles, Row } from './layout';
import { TONE_ICONS } from './Notice';

function renderMessage({ isVisible, text1, props: { tone } }) {
  return (
    isVisible && (
      <View style={[layoutStyles.content, styles.frame]}>
        <Row
          role="status"
          style={[styles.toast, { borderColor: tones[tone].text }]}
        >
          <Icon name={TONE_ICONS[tone]} color={tone} />
          <AppText variant="detailStrong">{text1}</AppText>
        </Row>
      </View>
    )
  );
}

const TOAST_CONFIG = { message: renderMessage };

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={top + spacing.xxs}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  // Taps pass through to the header, so a toast never has to be dismissed.
  frame: { pointerEvents: 'none' },
  toast: {
    minHeight: sizes.touchTarget,
    marginRight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderLeftWidth: 2 * sizes.underline,
    borderRadius: radii.small,
    boxShadow: shadows.floating,
  },
});
