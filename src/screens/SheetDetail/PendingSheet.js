import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button, ButtonRow, TextButton } from '../../components/buttons';
import { TaskButton } from '../../components/TaskButton';
import {
  describeSheetRemoval,
  isLastSheetItem,
} from '../../domain/sheetLabels';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { spacing } from '../../theme';
import { RejectDialog } from './RejectDialog';
import { SheetBody } from './SheetBody';
import { SignOffCard } from './SignOffCard';

function ExportButton({ isBusy, onPress }) {
  return (
    <View style={styles.exportButton}>
      <TextButton
        label={isBusy ? 'Exporting…' : 'Export as JSON'}
        icon="Share2"
        disabled={isBusy}
        aria-busy={isBusy}
        onPress={onPress}
      />
    </View>
  );
}

/** Signing mode. */
export function PendingSheet({ sheet }) {
  const operations = useOperations();
  const { confirmAction, openDialog } = useDialogs();
  const action = useAction();
  const listRef = useRef(null);
  const signOffRef = useRef(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const rejectionValues = useRef({ approverName: '', rejectionReason: '' });
  const { runTask } = action;
  const { id: sheetId, number } = sheet;

  const removeRow = useCallback(
    row =>
      runTask(async () => {
        const isConfirmed =
          !isLastSheetItem(row.item) ||
          (await confirmAction({
            title: `Remove ${row.name}?`,
            message: describeSheetRemoval(row.item),
            confirmLabel: 'Remove',
            isDestructive: true,
          }));
        if (isConfirmed) {
          await operations.removeSheetItems({ sheetId, itemIds: [row.id] });
          showToast(`${row.name} is available again.`);
        }
      }),
    [runTask, confirmAction, operations, sheetId],
  );

  async function saveApproval(values) {
    await operations.approveSheet({ sheetId, values });
    showToast(`${number} approved.`);
  }

  function approveSheet() {
    return signOffRef.current?.submitForm(saveApproval, () => {
      showToast('Not approved yet. Check the marked fields.', 'warning');
      listRef.current.scrollToPanel();
    });
  }

  async function saveRejection(values) {
    await operations.rejectSheet({ sheetId, values });
    showToast(`${number} rejected. Its items are available.`);
  }

  function openRejectDialog() {
    const approverName = signOffRef.current?.getApproverName();
    if (approverName) {
      rejectionValues.current.approverName = approverName;
    }
    return openDialog(RejectDialog, {
      number,
      valuesRef: rejectionValues,
      onReject: saveRejection,
    });
  }

  async function exportRequest() {
    const sheetCount = await operations.exportRequests({
      sheetIds: [sheetId],
      layout: 'separate',
    });
    if (sheetCount > 0) {
      showToast(`Request ${number} exported.`);
    }
  }

  return (
    <>
      <SheetBody
        ref={listRef}
        sheet={sheet}
        progressAction={
          <TaskButton
            Component={ExportButton}
            action={action}
            task={exportRequest}
          />
        }
        onRemoveRow={removeRow}
        panel={
          <SignOffCard
            ref={signOffRef}
            sheet={sheet}
            onDrawingChange={setIsDrawing}
          />
        }
        scrollEnabled={!isDrawing}
      />
      <ActionBar action={action}>
        <ButtonRow>
          <Button
            label="Reject"
            variant="secondary"
            onPress={() => runTask(openRejectDialog)}
          />
          <TaskButton label="Approve" action={action} task={approveSheet} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  exportButton: { marginVertical: -spacing.sm },
});
