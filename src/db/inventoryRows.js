import { createTagLookup } from './itemLookups';
import { FIELD_COLUMNS } from './items';
import { ITEM_VIEW_TABLES } from './itemView';

/** Returns `findItem(assetTag)`, which gives an item's id and six fields. */
export function createFieldLookup(execute, assetTags) {
  return createTagLookup(execute, `id, ${FIELD_COLUMNS}`, 'items', assetTags);
}

export function selectItemsForExport(execute, afterSequence, rowCount) {
  return execute(
    `SELECT items.sequence AS sequence, ${FIELD_COLUMNS},
        items.status AS status, borrowers.name AS borrower,
        checkouts.at AS checkedOutAt, loans.due_date AS dueDate,
        items.condition AS condition, checkouts.location_text AS loanLocation,
        checkouts.note AS loanPurpose
      FROM ${ITEM_VIEW_TABLES} WHERE items.sequence > ?
      ORDER BY items.sequence LIMIT ${rowCount}`,
    [afterSequence],
  );
}
