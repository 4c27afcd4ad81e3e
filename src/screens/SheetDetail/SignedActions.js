import { useSelector } from 'react-redux';
import { ButtonRow } from '../../components/buttons';
import { TaskButton } from '../../components/TaskButton';
import { formatWeekdayDate } from '../../domain/dateLabels';
import { isOverdue } from '../../domain/dueDates';
import { describeCheckout } from '../../domain/loanLabels';
import { canApplySheetAction } from '../../domain/sheetState';
import { useDialogs } from '../../hooks/useDialogs';
import { useResultToast } from '../../hooks/useResultToast';
import { useOperations } from '../../hooks/useRuntime';
import { selectDefaultDueDate, selectToday } from '../../store/deviceSlice';
import { CopyToCartButton } from './CopyToCartButton';

/** For an approved, released or fulfilled sheet. */
export function SignedActions({ sheet, action }) {
  const operations = useOperations();
  const showResult = useResultToast();
  const { confirmAction, pickDueDate } = useDialogs();
  const today = useSelector(selectToday);
  const defaultDueDate = useSelector(selectDefaultDueDate);
  const canFulfill = canApplySheetAction('fulfill', sheet);
  const isFulfilled = sheet.state === 'fulfilled';

  async function chooseDueDate() {
    if (!isOverdue(sheet.dueDate, today)) {
      return sheet.dueDate;
    }
    const isConfirmed = await confirmAction({
      title: 'The due date has passed',
      message: `${sheet.number} was due ${formatWeekdayDate(
        sheet.dueDate,
      )}. Choose a new date for the loan. The signed sheet stays as it is.`,
      confirmLabel: 'Choose date',
    });
    return isConfirmed && pickDueDate(defaultDueDate);
  }

  async function fulfillSheet(dueDate) {
    const result = await operations.fulfillSheet({
      sheetId: sheet.id,
      dueDate,
    });
    const tone = result.skippedItems.length > 0 ? 'warning' : 'success';
    await showResult(describeCheckout(result, today), tone);
  }

  const confirmRelease = () =>
    confirmAction({
      title: 'Release the items?',
      message: `They become available to others, and ${sheet.number} can no longer be checked out. It stays signed.`,
      confirmLabel: 'Release',
      isDestructive: true,
    });

  async function releaseItems() {
    await operations.releaseSheet(sheet.id);
    await showResult(`The items of ${sheet.number} are released.`);
  }

  return (
    <>
      {canFulfill && (
        <TaskButton
          label="Check out items"
          action={action}
          prompt={chooseDueDate}
          task={fulfillSheet}
        />
      )}
      <ButtonRow>
        {canFulfill && (
          <TaskButton
            label="Release items"
            variant="secondary"
            action={action}
            prompt={confirmRelease}
            task={releaseItems}
          />
        )}
        {isFulfilled && (
          <CopyToCartButton sheet={sheet} variant="secondary" action={action} />
        )}
        <TaskButton
          label="Generate PDF"
          variant={isFulfilled ? 'primary' : 'secondary'}
          action={action}
          task={() => operations.shareSheetPdf(sheet.id)}
        />
        {!canFulfill && !isFulfilled && (
          <CopyToCartButton sheet={sheet} action={action} />
        )}
      </ButtonRow>
    </>
  );
}
