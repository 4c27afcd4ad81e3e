import { toSearchText } from '../../../domain/search';
import {
  insertItemWords,
  toBorrowerSearchText,
  toSearchColumns,
} from '../../itemSearch';
import { insertSearchWords } from '../../searchWords';
import { SHEET_NUMBER } from '../../sheetView';
import { updateRows } from '../../statements';

const CHUNK_ROW_COUNT = 500;

function selectItemChunk(execute, afterSequence) {
  return execute(
    `SELECT items.sequence AS sequence, items.id AS id, items.name AS name,
        items.asset_tag AS assetTag, items.category AS category,
        items.home_location AS homeLocation, items.serial AS serial,
        items.notes AS notes, items.condition_note AS conditionNote,
        COALESCE(checkouts.borrower, sheets.borrower) AS borrower,
        COALESCE(checkouts.location_text, ${SHEET_NUMBER}) AS borrowerDetail
      FROM items
      LEFT JOIN active_loans loans ON loans.item_id = items.id
      LEFT JOIN item_transactions checkouts
        ON checkouts.sequence = loans.transaction_sequence
      LEFT JOIN sheet_assignments assignments
        ON assignments.item_id = items.id AND items.status = 'pending'
      LEFT JOIN approval_sheets sheets ON sheets.id = assignments.sheet_id
      WHERE items.sequence > ${afterSequence}
      ORDER BY items.sequence LIMIT ${CHUNK_ROW_COUNT}`,
  );
}

async function rebuildSearchColumns(execute) {
  const getBorrowerValues = item => [item.borrower, item.borrowerDetail];
  let items = await selectItemChunk(execute, 0);
  while (items.length > 0) {
    await updateRows(
      execute,
      'items',
      items.map(item => ({
        sequence: item.sequence,
        ...toSearchColumns(item),
        borrower_search_text: toBorrowerSearchText(getBorrowerValues(item)),
        condition_search_text: toSearchText(item.conditionNote),
      })),
    );
    await insertItemWords(execute, items);
    await insertSearchWords(
      execute,
      items.map(item => ({ itemId: item.id, values: getBorrowerValues(item) })),
    );
    items = await selectItemChunk(execute, items[items.length - 1].sequence);
  }
}

export const LIST_STEPS = [
  'DROP INDEX items_for_search',
  'DELETE FROM search_words',
  'ALTER TABLE items ADD COLUMN condition_search_text TEXT',
  rebuildSearchColumns,
  `CREATE INDEX items_for_search ON items (sort_key, status, condition, lost_by,
    search_text, borrower_search_text, condition_search_text)`,

  'DROP INDEX active_loans_by_borrower',
  `CREATE INDEX active_loans_by_borrower
    ON active_loans (borrower_key, due_date, sort_key)`,

  // The Reminder rows of one due date always agree, so a reconcile reads only
  // one of them, and then inserts those that are missing.
  `DELETE FROM reminders WHERE notification_id <> 'reminder-' ||
    (SELECT due_date FROM active_loans WHERE item_id = reminders.item_id)`,
  `CREATE TRIGGER delete_outdated_reminder AFTER UPDATE OF due_date ON active_loans
    BEGIN
      DELETE FROM reminders WHERE item_id = NEW.item_id;
    END`,
];
