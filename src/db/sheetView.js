export const SHEET_NUMBER = `CASE WHEN sheets.sequence IS NOT NULL
  THEN printf('SH-%04d', sheets.sequence) END`;

export const SHEET_ASSIGNED_COUNT =
  '(SELECT COUNT(*) FROM sheet_assignments WHERE sheet_id = sheets.id)';

/** What an item view says of the sheet that drafts or reserves the item. */
export const ITEM_SHEET_COLUMNS = `sheets.id AS sheetId,
  ${SHEET_NUMBER} AS sheetNumber, sheets.state AS sheetState,
  sheets.borrower AS sheetBorrower, sheets.exported_at AS sheetExportedAt,
  ${SHEET_ASSIGNED_COUNT} AS sheetAssignedCount`;
