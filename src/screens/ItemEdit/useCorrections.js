import { CONDITION_LABELS } from '../../domain/conditions';
import { formatWeekdayDate } from '../../domain/dateLabels';
import { formatItemLabel } from '../../domain/itemStatus';
import { toBorrowerKey } from '../../domain/textKeys';
import { useDialogs } from '../../hooks/useDialogs';
import { useResultToast } from '../../hooks/useResultToast';
import { useOperations } from '../../hooks/useRuntime';
import { BorrowerDialog, ConditionDialog } from './CorrectionDialogs';

/** The async tasks that correct `item` or its loan, each with its dialogs. */
export function useCorrections(item) {
  const operations = useOperations();
  const showResult = useResultToast();
  const { chooseOption, confirmAction, openDialog, pickDueDate } = useDialogs();
  const itemId = item.id;

  /** Resolves to `{ isWholeCheckout }`, or to null if the custodian cancels. */
  async function chooseScope(title) {
    const scope =
      item.checkoutLoanCount === 1
        ? 'item'
        : await chooseOption({
            title,
            options: [
              { value: 'item', label: 'This item only' },
              {
                value: 'checkout',
                label: `All ${item.checkoutLoanCount} items`,
                detail: `Everything that ${item.borrower} still has from this check-out.`,
              },
            ],
          });
    return scope && { isWholeCheckout: scope === 'checkout' };
  }

  async function changeDueDate() {
    const dueDate = await pickDueDate(item.dueDate);
    const scope = dueDate && (await chooseScope('Change the due date of'));
    if (scope) {
      const changeCount = await operations.changeDueDate({
        itemId,
        dueDate,
        ...scope,
      });
      if (changeCount > 0) {
        await showResult(`Due date changed to ${formatWeekdayDate(dueDate)}.`);
      }
    }
  }

  async function changeBorrower() {
    const values = await openDialog(BorrowerDialog, {
      borrower: item.borrower,
    });
    if (!values || values.borrower === item.borrower) {
      return;
    }
    // A new spelling applies to all of the borrower's records.
    const scope =
      toBorrowerKey(values.borrower) === item.borrowerKey
        ? { isWholeCheckout: true }
        : await chooseScope('Change the borrower of');
    if (scope) {
      const borrower = await operations.changeBorrower({
        itemId,
        ...values,
        ...scope,
      });
      await showResult(`Borrower changed to ${borrower}.`);
    }
  }

  async function changeCondition() {
    const values = await openDialog(ConditionDialog, {
      condition: item.condition,
    });
    if (values && (values.note || values.condition !== item.condition)) {
      await operations.changeCondition({ itemId, ...values });
      await showResult(
        `Condition set to ${CONDITION_LABELS[values.condition]}.`,
      );
    }
  }

  async function markLost() {
    const scope = await chooseScope('What was lost?');
    if (!scope) {
      return;
    }
    const allItems =
      scope.isWholeCheckout && `all ${item.checkoutLoanCount} items`;
    const isConfirmed = await confirmAction({
      title: 'Mark as lost?',
      message: `This ends the loan of ${allItems || formatItemLabel(item)} to ${
        item.borrower
      } without a check-in. Restore ${
        allItems ? 'any that turn' : 'it if it turns'
      } up.`,
      confirmLabel: 'Mark as lost',
      isDestructive: true,
    });
    if (isConfirmed) {
      await operations.markItemLost({ itemId, ...scope });
      await showResult(`Marked ${allItems || item.name} as lost.`);
    }
  }

  async function undoLoss() {
    await operations.undoLoss(itemId);
    await showResult(`${item.name} is with ${item.lostBy} again.`);
  }

  return { changeDueDate, changeBorrower, changeCondition, markLost, undoLoss };
}
