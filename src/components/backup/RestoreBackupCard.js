import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { ActionError } from '../ActionBar';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RestoreButton } from './RestoreButton';

export function RestoreBackupCard() {
  const operations = useOperations();
  const action = useAction();

  async function restoreBackup(confirmRestore) {
    const { isRestored } = await operations.restoreBackup(confirmRestore);
    if (isRestored) {
      showToast('Backup restored.');
    }
  }

  return (
    <Card title="Moving from another device?">
      {!action.error && (
        <AppText>
          A backup brings back every item, loan, sheet and setting, with the
          history.
        </AppText>
      )}
      <ActionError action={action} />
      <RestoreButton
        action={action}
        variant="secondary"
        onRestore={restoreBackup}
      />
    </Card>
  );
}
