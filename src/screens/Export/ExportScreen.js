import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Screen, ScrollBody } from '../../components/Screen';
import { TaskButton } from '../../components/TaskButton';
import { useAction } from '../../hooks/useAction';
import { useLastBackupLabel } from '../../hooks/useLastBackupLabel';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { formatCount } from '../../utils/text';

function reportExport({ rowCount, fileCount, isCancelled }, rowNoun) {
  if (!isCancelled) {
    const rows = formatCount(rowCount, rowNoun);
    showToast(`Exported ${rows} in ${formatCount(fileCount, 'file')}.`);
  }
}

export function ExportScreen() {
  const operations = useOperations();
  const lastBackupLabel = useLastBackupLabel();
  const action = useAction();

  async function createBackup() {
    const { isSaved } = await operations.createBackup();
    if (isSaved) {
      showToast('Backup saved.');
    }
  }

  async function exportInventory(format) {
    reportExport(await operations.exportInventory(format), 'item');
  }

  async function exportHistory() {
    reportExport(await operations.exportHistory(), 'record');
  }

  function renderButton(label, task, variant = 'secondary') {
    return (
      <TaskButton
        label={label}
        variant={variant}
        action={action}
        task={task}
        disabled={action.isBusy}
      />
    );
  }

  return (
    <Screen title="Export">
      <ScrollBody>
        <Card title="Backup">
          <AppText>
            One file with every item, loan, signed sheet and setting, and all
            history. Keep a copy off this device, and restore it from Import.
          </AppText>
          <AppText variant="strong">{lastBackupLabel}</AppText>
          {renderButton('Back up everything', createBackup, 'primary')}
        </Card>
        <Card title="Full inventory">
          <AppText>
            Every item with its status and loan, for a spreadsheet. It has no
            history or sheets.
          </AppText>
          <ButtonRow>
            {renderButton('Inventory as CSV', () => exportInventory('csv'))}
            {renderButton('Inventory as JSON', () => exportInventory('json'))}
          </ButtonRow>
        </Card>
        <Card title="Transaction history">
          <AppText>Every check-out and check-in, for reports.</AppText>
          {renderButton('History as JSON', exportHistory)}
        </Card>
      </ScrollBody>
      {action.error && <ActionBar action={action} />}
    </Screen>
  );
}
