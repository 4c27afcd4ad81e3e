import { ITEM_SHEET_COLUMNS } from './sheetView';

const NOTES_PREVIEW_LENGTH = 120;

/** An item with its active loan and its sheet, as lists and scans show it. */
export const ITEM_VIEW_COLUMNS = `items.id AS id, items.name AS name,
  items.asset_tag AS assetTag, items.home_location AS homeLocation,
  items.status AS status, items.condition AS condition,
  loans.due_date AS dueDate,
  items.condition_note AS conditionNote, items.lost_by AS lostBy,
  substr(items.notes, 1, ${NOTES_PREVIEW_LENGTH}) AS notesPreview,
  loans.transaction_sequence AS loanSequence, loans.borrower_key AS borrowerKey,
  borrowers.name AS borrower, checkouts.location_text AS loanLocationText,
  ${ITEM_SHEET_COLUMNS}`;

export const LOAN_JOIN =
  'LEFT JOIN active_loans loans ON loans.item_id = items.id';

/** Follows a FROM clause that has `items` and `loans`. */
export const ITEM_VIEW_JOINS = `
  LEFT JOIN item_transactions checkouts
    ON checkouts.sequence = loans.transaction_sequence
  LEFT JOIN borrowers ON borrowers.borrower_key = loans.borrower_key
  LEFT JOIN sheet_assignments assignments ON assignments.item_id = items.id
  LEFT JOIN approval_sheets sheets ON sheets.id = assignments.sheet_id`;

export const ITEM_VIEW_TABLES = `items ${LOAN_JOIN} ${ITEM_VIEW_JOINS}`;
