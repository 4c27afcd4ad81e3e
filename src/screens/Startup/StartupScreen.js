import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { BrandRow } from '../../components/AppHeader';
import { RestoreButton } from '../../components/backup/RestoreButton';
import { Button } from '../../components/buttons';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Fill } from '../../components/layout';
import { ScrollBody } from '../../components/Screen';
import { describeRemedy } from '../../domain/AppError';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { colors } from '../../theme';

const DATABASE_ERRORS = {
  unavailable: {
    title: "Your records couldn't be opened",
    message: 'Nothing has been changed. Check that LendTag is open only once.',
  },
  unresponsive: {
    title: "The device's storage stopped answering",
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
      'It has not been changed. If retrying does not help, restore your latest backup, or start again with no records.',
  },
};

function BlockingScreen({ footer, children }) {
  return (
    <Fill style={styles.screen}>
      <BrandRow />
      <ScrollBody isCentered>{children}</ScrollBody>
      {footer}
    </Fill>
  );
}

function DamagedDatabaseScreen({ startup }) {
  const action = useAction();
  const { confirmAction } = useDialogs();

  async function confirmReplacement() {
    const isConfirmed = await confirmAction({
      title: 'Start with no records?',
      message:
        'LendTag will open with an empty inventory. The damaged file stays on this device.',
      confirmLabel: 'Start again',
      isDestructive: true,
    });
    if (isConfirmed) {
      startup.replaceDatabase();
    }
  }

  return (
    <BlockingScreen
      footer={
        <ActionBar action={action}>
          <RestoreButton action={action} onRestore={startup.restoreBackup} />
        </ActionBar>
      }
    >
      <EmptyState icon="Database" {...DATABASE_ERRORS.corrupt}>
        <Button
          label="Start again"
          variant="secondary"
          disabled={action.isBusy}
          onPress={confirmReplacement}
        />
        <Button
          label="Retry"
          variant="secondary"
          disabled={action.isBusy}
          onPress={startup.retryStartup}
        />
      </EmptyState>
    </BlockingScreen>
  );
}

/** Shown while the database opens, and for good if `startup` has an error. */
export function StartupScreen({ startup }) {
  const { error, errorType, retryStartup } = startup;
  if (!errorType) {
    return (
      <BlockingScreen>
        <LoadingState />
      </BlockingScreen>
    );
  }
  if (errorType === 'corrupt') {
    return <DamagedDatabaseScreen startup={startup} />;
  }
  const { title, message } = DATABASE_ERRORS[errorType];
  return (
    <BlockingScreen>
      <EmptyState
        icon="Database"
        title={title}
        message={
          errorType === 'unavailable'
            ? `${message} ${describeRemedy(error)}`
            : message
        }
      >
        <Button label="Retry" onPress={retryStartup} />
      </EmptyState>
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
