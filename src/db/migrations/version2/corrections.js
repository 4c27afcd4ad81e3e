import { toBorrowerKey } from '../../../domain/textKeys';
import { insertRows } from '../../statements';

const CHUNK_ROW_COUNT = 20000;

/** Rewrites the history once, in chunks, so that no statement nears its timeout. */
async function updateTransactionKeys(execute) {
  const [{ maxSequence }] = await execute(
    'SELECT MAX(sequence) AS maxSequence FROM item_transactions',
  );
  for (let sequence = 0; sequence < maxSequence; sequence += CHUNK_ROW_COUNT) {
    // Version 1 groups only the check-outs of active loans.
    await execute(`UPDATE item_transactions SET
        commit_id = COALESCE((SELECT checkout_id FROM active_loans
          WHERE transaction_sequence = sequence), id),
        borrower_key = (SELECT borrower_key FROM name_keys WHERE name = borrower)
      WHERE sequence > ${sequence} AND sequence <= ${
      sequence + CHUNK_ROW_COUNT
    }`);
  }
}

/**
 * Gives every borrower and transaction its `toBorrowerKey`. Borrowers that
 * become one keep the spelling and the rank of the most recent. A name that only
 * a discarded or edited draft had is dropped.
 */
async function rekeyBorrowers(execute) {
  const usedNames = await execute(
    'SELECT DISTINCT borrower AS name FROM item_transactions',
  );
  const rankedNames = await execute(
    'SELECT name FROM borrowers ORDER BY sequence',
  );
  const toRow = ({ name }) => ({ borrower_key: toBorrowerKey(name), name });
  const rowsByKey = new Map();
  for (const row of [...usedNames, ...rankedNames].map(toRow)) {
    rowsByKey.delete(row.borrower_key);
    rowsByKey.set(row.borrower_key, row);
  }
  const sheetNames = await execute(
    'SELECT DISTINCT borrower AS name FROM approval_sheets',
  );
  const usedKeys = new Set(
    [...usedNames, ...sheetNames].map(({ name }) => toBorrowerKey(name)),
  );
  await execute('DELETE FROM borrowers');
  await insertRows(
    execute,
    'borrowers',
    [...rowsByKey.values()].filter(row => usedKeys.has(row.borrower_key)),
  );
  await execute(
    'CREATE TABLE name_keys (name TEXT PRIMARY KEY, borrower_key TEXT)',
  );
  await insertRows(execute, 'name_keys', usedNames.map(toRow));
  await updateTransactionKeys(execute);
  await execute('DROP TABLE name_keys');
  await execute(`UPDATE active_loans SET borrower_key =
    (SELECT borrower_key FROM item_transactions WHERE sequence = transaction_sequence)`);
}

/** The last note of the check-ins, up to `maxSequence`, since the condition changed. */
function createNoteQuery(itemId, condition, maxSequence) {
  return `(SELECT note FROM item_transactions reports
    WHERE reports.item_id = ${itemId} AND reports.type = 'check_in'
      AND reports.note IS NOT NULL AND reports.sequence <= ${maxSequence}
      AND NOT EXISTS (SELECT 1 FROM item_transactions later
        WHERE later.item_id = ${itemId} AND later.condition <> ${condition}
          AND later.sequence BETWEEN reports.sequence AND ${maxSequence})
    ORDER BY reports.sequence DESC LIMIT 1)`;
}

export const CORRECTION_STEPS = [
  'ALTER TABLE items ADD COLUMN condition_note TEXT',
  `ALTER TABLE items ADD COLUMN lost_by TEXT
    CHECK (lost_by IS NULL OR status = 'retired')`,
  'ALTER TABLE item_transactions ADD COLUMN commit_id TEXT',
  'ALTER TABLE item_transactions ADD COLUMN borrower_key TEXT',
  'ALTER TABLE item_transactions ADD COLUMN condition_note TEXT',

  rekeyBorrowers,
  `UPDATE items SET condition_note = ${createNoteQuery(
    'items.id',
    'items.condition',
    Number.MAX_SAFE_INTEGER,
  )}
    WHERE condition <> 'ok'`,
  `UPDATE item_transactions SET condition_note = ${createNoteQuery(
    'item_transactions.item_id',
    'item_transactions.condition',
    'item_transactions.sequence',
  )}
    WHERE type = 'check_out' AND condition <> 'ok'`,
  'CREATE INDEX item_transactions_by_commit ON item_transactions (commit_id)',
  'CREATE INDEX item_transactions_by_borrower ON item_transactions (borrower_key)',

  // transaction_sequence is the item transaction that is corrected.
  // after_sequence is the newest one at the time, which orders the history.
  `CREATE TABLE corrections (
    sequence INTEGER PRIMARY KEY,
    item_id TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN
      ('undo', 'due_date', 'borrower', 'condition', 'lost', 'found', 'loss_undone')),
    transaction_sequence INTEGER REFERENCES item_transactions (sequence),
    after_sequence INTEGER NOT NULL,
    at TEXT NOT NULL,
    previous_value TEXT,
    value TEXT,
    note TEXT
  )`,
  'CREATE INDEX corrections_by_item ON corrections (item_id)',
  'CREATE INDEX corrections_by_transaction ON corrections (transaction_sequence, type)',

  `CREATE VIEW valid_transactions AS SELECT * FROM item_transactions
    WHERE NOT EXISTS (SELECT 1 FROM corrections
      WHERE transaction_sequence = item_transactions.sequence
        AND corrections.type = 'undo')`,
];
