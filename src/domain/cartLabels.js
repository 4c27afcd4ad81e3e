import { MAX_CART_ITEM_COUNT } from '../config/limits';
import {
  formatCount,
  formatList,
  joinDetails,
  truncateText,
} from '../utils/text';
import { getAcceptedPrerequisite } from './carts';
import { applyConditionReport, describeDefect } from './conditions';
import { describeDueDate, formatDateTime } from './dateLabels';
import { describeReservation } from './sheetLabels';

const MAX_QUOTE_LENGTH = 60;

function formatCode(code) {
  return truncateText(code, MAX_QUOTE_LENGTH) || '(blank)';
}

export function formatNotesPreview({ notesPreview }) {
  return (
    notesPreview && truncateText(notesPreview.split('\n')[0], MAX_QUOTE_LENGTH)
  );
}

/** The defect that a cart row's item will be recorded with, or null. */
export function describeRowDefect(row) {
  const defect = describeDefect(
    applyConditionReport(
      row,
      row.returnCondition ?? row.condition,
      row.returnNote,
    ),
  );
  return defect && truncateText(defect, 2 * MAX_QUOTE_LENGTH);
}

/** Why a cart does not take `item` as it is; follows "NAME is". */
export function describeStatus(item) {
  switch (item.status) {
    case 'checked_out':
      return `with ${item.borrower}`;
    case 'pending':
      return describeReservation(item);
    case 'retired':
      return item.lostBy ? `lost, last with ${item.lostBy}` : 'retired';
    default:
      return 'not checked out';
  }
}

/** What the commit will first do with a cart row, or why it cannot; or null. */
export function describeRowSource(cartType, row) {
  switch (getAcceptedPrerequisite(cartType, row)) {
    case 'none':
      return null;
    case 'handover':
      return { tone: 'info', text: `Handed over by ${row.borrower}` };
    case 'sheetRemoval':
      return { tone: 'info', text: `Comes off ${row.sheetNumber}` };
    default:
      return { tone: 'danger', text: `Now ${describeStatus(row)}` };
  }
}

export function describeUnknownCode(code) {
  return { tone: 'danger', message: `Unknown code ${formatCode(code)}` };
}

/** The `tone` and `message` of the result of a read. */
export function describeScanResult(
  { outcome, item, code, addedCount },
  { cartType, today },
) {
  if (!item) {
    return describeUnknownCode(code);
  }
  if (outcome === 'full') {
    return {
      tone: 'danger',
      message: `The list is full at ${MAX_CART_ITEM_COUNT} items. Finish these first.`,
    };
  }
  if (addedCount > 1) {
    return {
      tone: 'success',
      message: `Added ${formatCount(addedCount, 'item')}`,
    };
  }
  const itemLabel = joinDetails([item.name, item.assetTag].map(formatCode));
  if (outcome === 'added') {
    const defect = describeRowDefect(item);
    return {
      tone: defect ? 'warning' : 'success',
      message: joinDetails([`Added ${itemLabel}`, defect]),
    };
  }
  const reason =
    outcome === 'duplicate'
      ? `already in the ${cartType === 'check_in' ? 'list' : 'cart'}`
      : joinDetails([
          describeStatus(item),
          item.dueDate && describeDueDate(item.dueDate, today),
        ]);
  return { tone: 'warning', message: `${itemLabel} is ${reason}` };
}

export function getRejectedScanName({ item, code }) {
  return item ? item.name : formatCode(code);
}

/** "Laptop and Laser level, for Media club, from yesterday 16:05." */
export function describeWaitingCart(
  { cartType, rows, rejectedScans, details },
  today,
) {
  const names = [
    ...rows.map(row => row.name),
    ...rejectedScans.map(scan => `${getRejectedScanName(scan)} (not added)`),
  ];
  const rowBorrowers = [...new Set(rows.map(row => row.borrower))];
  const borrowerClause =
    cartType === 'check_in'
      ? rows.length > 0 && `returned by ${formatList(rowBorrowers)}`
      : details.borrower.trim() && `for ${details.borrower.trim()}`;
  const [startedAt] = [...rows, ...rejectedScans]
    .map(row => row.addedAt)
    .filter(Boolean)
    .sort();
  const clauses = [
    formatList(names),
    borrowerClause,
    startedAt && `from ${formatDateTime(startedAt, today)}`,
  ];
  return `${clauses.filter(Boolean).join(', ')}.`;
}
