import { formatCount, formatList } from '../utils/text';
import { describeDueDate } from './dateLabels';
import { formatItemLabel } from './itemStatus';

/** Tells the custodian what a check-out lent, and what a sheet's left out. */
export function describeCheckout(result, today) {
  const { loanCount, borrower, dueDate, skippedItems = [] } = result;
  const itemCount = formatCount(loanCount, 'item');
  const dueLabel = describeDueDate(dueDate, today);
  const summary = `Checked out ${itemCount} to ${borrower}. ${dueLabel}.`;
  if (skippedItems.length === 0) {
    return summary;
  }
  const skippedLabels = formatList(skippedItems.map(formatItemLabel));
  return `${summary} Skipped, as no longer reserved: ${skippedLabels}.`;
}
