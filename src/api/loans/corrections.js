import { updateLoanDueDates } from '../../db/loans';
import { requireTransition } from '../../domain/itemStatus';
import { requireItem } from '../steps/itemTransitions';
import { parseDueDate } from '../support/loanDetails';

export function changeDueDate(context, { itemId, dueDate, isWholeCheckout }) {
  return context.database.runTransaction(async execute => {
    const item = await requireItem(execute, itemId);
    requireTransition('changeDueDate', [item]);
    await updateLoanDueDates(execute, {
      item,
      isWholeCheckout,
      dueDate: parseDueDate(context, dueDate),
    });
  });
}
