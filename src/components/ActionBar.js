import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getUserMessage } from '../domain/AppError';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { colors, radii, shadows } from '../theme';
import { layoutStyles } from './layout';
import { Notice } from './Notice';

/**
 * The failure of a `useAction` task. With `onRemoveItems`, a conflict offers to
 * remove the items that it names.
 */
export function ActionError({ action, onRemoveItems }) {
  const { error, clearError, runTask } = action;
  const message = error && getUserMessage(error);
  useAnnouncement(error, message);
  if (!error) {
    return null;
  }
  const itemIds = onRemoveItems && error.details?.itemIds;
  const removal = itemIds && {
    label: itemIds.length === 1 ? 'Remove it' : 'Remove them',
    onPress: () => runTask(() => onRemoveItems(itemIds)),
  };
  return (
    <Notice
      role="alert"
      tone="danger"
      message={message}
      actions={[removal]}
      onDismiss={clearError}
    />
  );
}

/** The buttons fixed under a screen, below the error of their `action`. */
export function ActionBar({ action, onRemoveItems, isAboveTabs, children }) {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isAboveTabs || isKeyboardVisible ? 0 : bottom;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          layoutStyles.content,
          layoutStyles.page,
          layoutStyles.stack,
        ]}
      >
        {action && (
          <ActionError action={action} onRemoveItems={onRemoveItems} />
        )}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxHeight: '60%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.bar,
  },
});
