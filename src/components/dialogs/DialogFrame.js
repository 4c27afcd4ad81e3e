import { useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../buttons';
import { SplitRow } from '../layout';

/**
 * A modal card with a tinted title bar. It is an overlay rather than a native
 * Modal, because iOS drops a picker or share sheet that opens while one closes.
 * With `hasInput`, a tap outside closes only the keyboard and keeps the text.
 */
export function DialogFrame({
  title,
  isAnchored,
  hasInput,
  onDismiss,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title, title);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[styles.overlay, isAnchored && styles.anchoredOverlay]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={hasInput ? Keyboard.dismiss : onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.card,
          isAnchored && styles.anchoredCard,
          { marginTop: top, marginBottom: bottom + spacing.lg },
        ]}
      >
        <SplitRow style={styles.titleBar}>
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            color="primary"
            numberOfLines={3}
          >
            {title}
          </AppText>
          <IconButton label="Close" icon="X" onPress={onDismiss} />
        </SplitRow>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  anchoredOverlay: {
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: spacing.sm,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  anchoredCard: { maxWidth: sizes.menu },
  titleBar: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    backgroundColor: colors.tint,
  },
});
