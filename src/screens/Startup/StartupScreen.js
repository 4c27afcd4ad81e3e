import { StyleSheet } from 'react-native';
import { BrandRow } from '../../components/AppHeader';
import { Button } from '../../components/buttons';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Fill } from '../../components/layout';
import { ScrollBody } from '../../components/Screen';
import { useDialogs } from '../../hooks/useDialogs';
import { colors } from '../../theme';

const DATABASE_ERRORS = {
  unavailable: {
    title: "Your records couldn't be opened",
    message:
      'Nothing has been changed. Check that there is free storage and that LendTag is open only once, then retry.',
  },
  unresponsive: {
    title: "The phone's storage stopped answering",
    message:
      'Your last change may or may not have been saved. Retry, or close and reopen LendTag, then check it.',
  },
  newer: {
    title: 'LendTag needs an update',
    message:
      'Your records were saved by a newer version and have not been changed. Update the app to open them.',
  },
  corrupt: {
    title: 'Your records file is damaged',
    message:
      'It has not been changed. If retrying does not help, start again and import your latest export.',
  },
};

function BlockingScreen({ children }) {
  return (
    <Fill style={styles.screen}>
      <BrandRow />
      <ScrollBody isCentered>{children}</ScrollBody>
    </Fill>
  );
}

/** Shown while the database opens, and for good if it fails with `errorType`. */
export function StartupScreen({ errorType, onRetry, onReplaceDatabase }) {
  const { confirmAction } = useDialogs();

  async function confirmReplacement() {
    const isConfirmed = await confirmAction({
      title: 'Start with no records?',
      message:
        'LendTag will open with an empty inventory. The damaged file stays on this phone.',
      confirmLabel: 'Start again',
      isDestructive: true,
    });
    if (isConfirmed) {
      onReplaceDatabase();
    }
  }

  return (
    <BlockingScreen>
      {errorType ? (
        <EmptyState icon="Database" {...DATABASE_ERRORS[errorType]}>
          {errorType === 'corrupt' && (
            <Button
              label="Start again"
              variant="secondary"
              onPress={confirmReplacement}
            />
          )}
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </BlockingScreen>
  );
}

export function RenderErrorScreen({ onRetry }) {
  return (
    <BlockingScreen>
      <EmptyState
        icon="CircleAlert"
        title="This screen couldn't be shown"
        message="Your records and your cart are saved. Retry to go back to the inventory."
      >
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
    </BlockingScreen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
});
