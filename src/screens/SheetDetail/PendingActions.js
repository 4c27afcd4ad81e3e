import { useRef } from 'react';
import { Button, ButtonRow } from '../../components/buttons';
import { TaskButton } from '../../components/TaskButton';
import { useDialogs } from '../../hooks/useDialogs';
import { useResultToast } from '../../hooks/useResultToast';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { RejectDialog } from './RejectDialog';

/** `signOffRef` is the SignOffCard, and `listRef` the list that holds it. */
export function PendingActions({ sheet, action, listRef, signOffRef }) {
  const operations = useOperations();
  const showResult = useResultToast();
  const { openDialog } = useDialogs();
  const rejectionValues = useRef({ approverName: '', rejectionReason: '' });
  const { id: sheetId, number } = sheet;

  function showInvalidFields() {
    showToast('Not approved yet. Check the marked fields.', 'warning');
    listRef.current.scrollToPanel();
  }

  async function approveSheet() {
    const isApproved = await signOffRef.current?.submitForm(
      values => operations.approveSheet({ sheetId, values }),
      showInvalidFields,
    );
    if (isApproved) {
      await showResult(`${number} approved.`);
    }
  }

  async function saveRejection(values) {
    await operations.rejectSheet({ sheetId, values });
    // Not awaited, so that the dialog closes at the commit.
    showResult(`${number} rejected. Its items are available.`);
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

  return (
    <ButtonRow>
      <Button
        label="Reject"
        variant="secondary"
        onPress={() => action.runTask(openRejectDialog)}
      />
      <TaskButton label="Approve" action={action} task={approveSheet} />
    </ButtonRow>
  );
}
