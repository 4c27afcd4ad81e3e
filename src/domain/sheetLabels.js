import { SHEET_STATE_LABELS } from './sheetState';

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
