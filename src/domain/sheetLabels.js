import { formatCount, formatList } from '../utils/text';
import { describeDefect } from './conditions';
import { formatDate, formatDateTime } from './dateLabels';
import { isOverdue } from './dueDates';
import {
  canTransition,
  formatItemLabel,
  getDisplayStatus,
  STATUS_LABELS,
} from './itemStatus';
import {
  getDisplayState,
  isExportCurrent,
  isPartlyFulfilled,
  isSheetOpen,
  SHEET_STATE_LABELS,
} from './sheetState';
import { toBorrowerKey } from './textKeys';

// A remark is `{ text, isWarning }`.

/** In the order of the Requests tab. */
export const SHEET_GROUP_LABELS = {
  pending: SHEET_STATE_LABELS.pending,
  approved: SHEET_STATE_LABELS.approved,
  draft: SHEET_STATE_LABELS.draft,
  fulfilled: SHEET_STATE_LABELS.fulfilled,
  closed: 'Closed',
};

/** Rejected, withdrawn and released sheets are `closed`. */
export function getSheetGroup(sheet) {
  const state = getDisplayState(sheet);
  return state in SHEET_GROUP_LABELS ? state : 'closed';
}

/** "4 items" or, once part of a sheet has gone out, "3 of 4 checked out". */
export function describeItemCount(sheet) {
  return isPartlyFulfilled(sheet)
    ? `${sheet.checkoutCount} of ${sheet.itemCount} checked out`
    : formatCount(sheet.itemCount, 'item');
}

function createWarning(text) {
  return { text, isWarning: true };
}

function getExportRemark(sheet, today) {
  if (isExportCurrent(sheet)) {
    return { text: `Exported ${formatDateTime(sheet.exportedAt, today)}` };
  }
  return createWarning(
    sheet.exportedAt ? 'Changed since export' : 'Not exported yet',
  );
}

/** The remark on what has happened to the sheet within its state, or null. */
export function getProgressRemark(sheet, today) {
  switch (getDisplayState(sheet)) {
    case 'pending':
      return getExportRemark(sheet, today);
    case 'approved':
      return sheet.assignedCount < sheet.itemCount
        ? createWarning(
            `${sheet.assignedCount} of ${sheet.itemCount} still reserved`,
          )
        : { text: 'Ready to check out' };
    case 'released':
      return {
        text: sheet.releasedAt
          ? `Items released ${formatDateTime(sheet.releasedAt, today)}`
          : 'Reserves no items',
      };
    case 'withdrawn':
      return { text: 'Its last item was taken off' };
    default:
      return null;
  }
}

function createNewDueDateRemark(dueDate, today) {
  return { text: `Now due ${formatDate(dueDate, today)}` };
}

/** The remark that goes beside the sheet's own due date, or null. */
export function getDueDateRemark(sheet, today) {
  const { dueDate, loanDueDate } = sheet;
  if (isSheetOpen(sheet) && isOverdue(dueDate, today)) {
    return createWarning('Due date has passed');
  }
  return loanDueDate && loanDueDate !== dueDate
    ? createNewDueDateRemark(loanDueDate, today)
    : null;
}

function listCheckoutRemarks(sheet, checkout, today) {
  if (!checkout) {
    return [createWarning('Not checked out')];
  }
  return [
    checkout.dueDate !== (sheet.loanDueDate ?? sheet.dueDate) &&
      createNewDueDateRemark(checkout.dueDate, today),
    toBorrowerKey(checkout.borrower) !== toBorrowerKey(sheet.borrower) && {
      text: `Borrower changed to ${checkout.borrower}`,
    },
  ].filter(Boolean);
}

function listItemRemarks({ name, assetTag, item }) {
  if (!item) {
    return [{ text: 'Deleted from the inventory' }];
  }
  const defect = describeDefect(item);
  return [
    defect && createWarning(defect),
    item.name !== name && { text: `Renamed since: now ${item.name}` },
    item.assetTag !== assetTag && {
      text: `Retagged since: now ${item.assetTag}`,
    },
  ].filter(Boolean);
}

/** The remarks on a row whose reservation or loan differs from its sheet's. */
export function listStateRemarks(sheet, { item, isAssigned, checkout }, today) {
  switch (sheet.state) {
    case 'draft':
      return canTransition('reserve', item)
        ? []
        : [createWarning(STATUS_LABELS[getDisplayStatus(item, today)])];
    case 'approved':
      return isAssigned ? [] : [createWarning('No longer reserved')];
    case 'fulfilled':
      return listCheckoutRemarks(sheet, checkout, today);
    default:
      return [];
  }
}

/** The remarks on how a row's item and loan differ from what the sheet says. */
export function listRowRemarks(sheet, row, today) {
  return [...listStateRemarks(sheet, row, today), ...listItemRemarks(row)];
}

/** For the approver: the sentence that names a pending sheet's damaged items. */
export function describeDamagedRows(rows) {
  const labels = rows
    .filter(row => describeDefect(row.item))
    .map(formatItemLabel);
  return labels.length > 0
    ? `Damaged or incomplete: ${formatList(labels)}.`
    : null;
}

/** For an item view: "approved on SH-0007 for Field team B". */
export function describeReservation(item) {
  const { sheetState, sheetNumber, sheetBorrower } = item;
  const label = SHEET_STATE_LABELS[sheetState].toLowerCase();
  return sheetState === 'draft'
    ? `on ${label} ${sheetNumber} for ${sheetBorrower}`
    : `${label} on ${sheetNumber} for ${sheetBorrower}`;
}

/** Whether the item's sheet has no item left without it and `removedItems`. */
export function isLastSheetItem(item, removedItems = []) {
  const removedCount = removedItems.filter(
    ({ id, sheetId }) => sheetId === item.sheetId && id !== item.id,
  ).length;
  return item.sheetAssignedCount - removedCount === 1;
}

/**
 * The sentence that says what becomes of the item's sheet without the item.
 * `removedItems` are item views that leave their sheets in the same commit.
 */
export function describeSheetRemoval(item, removedItems) {
  const { sheetState, sheetNumber, sheetExportedAt } = item;
  if (sheetState === 'draft') {
    return `It will be taken off draft ${sheetNumber}.`;
  }
  if (isLastSheetItem(item, removedItems)) {
    return `It is the only item left on ${sheetNumber}, so this closes the sheet.`;
  }
  if (sheetState === 'approved') {
    return `${sheetNumber} stays signed, but will no longer reserve it.`;
  }
  return sheetExportedAt
    ? `It will be taken off ${sheetNumber}, which will need exporting again.`
    : `It will be taken off ${sheetNumber}.`;
}
