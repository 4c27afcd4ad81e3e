import { ActionError } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { formatCount } from '../../utils/text';
import { showToast } from '../../shell/toasts';

export function ExportScreen() {
  const { exportInventory, exportHistory } = useOperations();
  const action = useAction();

  function renderButton(label, rowNoun, runExport) {
    async function exportFiles() {
      const { rowCount, fileCount } = await runExport();
      showToast(
        `Exported ${formatCount(rowCount, rowNoun)} in ${formatCount(
          fileCount,
          'file',
        )}.`,
      );
    }

    return (
      <Button
        label={label}
        variant={rowNoun === 'item' ? 'primary' : 'secondary'}
        disabled={action.isRunning}
        onPress={() => action.runTask(exportFiles)}
      />
    );
  }

  return (
    <Screen title="Export">
      <ScrollBody>
        <ActionError action={action} />
        <Card title="Full inventory">
          <AppText>
            This is your backup. Importing it on a new phone restores every
            item, including retired items and active loans with their borrowers
            and due dates.
          </AppText>
          <AppText variant="detail" color="secondary">
            Pending items come back as available. History, conditions and sheets
            are not restored. A large inventory is written as several files.
          </AppText>
          <ButtonRow>
            {renderButton('Inventory as CSV', 'item', () =>
              exportInventory('csv'),
            )}
            {renderButton('Inventory as JSON', 'item', () =>
              exportInventory('json'),
            )}
          </ButtonRow>
        </Card>
        <Card title="Transaction history">
          <AppText>
            Every check-out and check-in, with borrowers, conditions, notes and
            locations, for your reports.
          </AppText>
          {renderButton('History as JSON', 'record', exportHistory)}
        </Card>
        {action.isRunning && (
          <Notice role="status" tone="info" message="Writing the file…" />
        )}
      </ScrollBody>
    </Screen>
  );
}
