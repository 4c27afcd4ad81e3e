import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button, ButtonRow } from './buttons';
import { Icon } from './Icon';

/** `children` are the buttons that lead on from this state. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={sizes.featureIcon} />
      </View>
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText color="secondary" style={styles.text}>
        {message}
      </AppText>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

export function LoadingState() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.primary}
      style={styles.container}
    />
  );
}

/** What stands in for the result of `query` while it loads or after it fails. */
export function QueryFallback({ query }) {
  if (!query.isError) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="CircleAlert"
      title="This couldn't be loaded"
      message="Your records haven't been changed. Try again."
    >
      <Button label="Retry" onPress={query.refetch} />
    </EmptyState>
  );
}

/** As QueryFallback, for a query whose result is null once its record is gone. */
export function RecordFallback({ query }) {
  return query.data === null ? (
    <EmptyState
      icon="Trash2"
      title="This has been deleted"
      message="Go back to carry on."
    />
  ) : (
    <QueryFallback query={query} />
  );
}

/** False after a failed reread too, so stale records are never shown as current. */
export function hasResult(query) {
  return query.data !== undefined && !query.isError;
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  badge: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: sizes.floatingButton,
    backgroundColor: colors.tint,
  },
  text: { textAlign: 'center' },
});
