import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BUSY_DELAY_MS } from '../config/timing';
import { invalidateRecords } from '../store/queries';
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
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), BUSY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    isVisible && (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.primary}
        style={styles.container}
      />
    )
  );
}

/** What stands in for the result of `query` while it loads or after it fails. */
export function QueryFallback({ query }) {
  const dispatch = useDispatch();
  if (!query.isError) {
    return <LoadingState />;
  }
  // Retry rereads every query, because one cause usually fails several.
  return (
    <EmptyState
      icon="CircleAlert"
      title="This couldn't be loaded"
      message="Everything that you saved is still stored. Try again."
    >
      <Button label="Retry" onPress={() => dispatch(invalidateRecords())} />
    </EmptyState>
  );
}

/** As QueryFallback, for a query whose result is null once its record is gone. */
function RecordFallback({ query }) {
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

/**
 * Renders `children(record)` for a query whose result is null once its record
 * is gone. After a failed reread the content is hidden but stays mounted, so
 * that typed text and a drawn signature are still there after Retry.
 */
export function RecordLoader({ query, children: renderRecord }) {
  const record = query.data ?? query.staleData;
  return (
    <>
      {record && (
        <View
          collapsable={false}
          aria-hidden={!query.data}
          style={query.data ? styles.content : styles.hidden}
        >
          {renderRecord(record)}
        </View>
      )}
      {!query.data && <RecordFallback query={query} />}
    </>
  );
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
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views on iOS.
  hidden: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    pointerEvents: 'none',
    visibility: 'hidden',
  },
});
