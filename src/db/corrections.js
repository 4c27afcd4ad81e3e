import { insertRows } from './statements';

export async function insertCorrections(execute, type, corrections, timestamp) {
  const [{ afterSequence }] = await execute(
    'SELECT COALESCE(MAX(sequence), 0) AS afterSequence FROM item_transactions',
  );
  const rows = corrections.map(correction => ({
    item_id: correction.itemId,
    type,
    transaction_sequence: correction.transactionSequence,
    after_sequence: afterSequence,
    at: timestamp,
    previous_value: correction.previousValue,
    value: correction.value,
    note: correction.note,
  }));
  await insertRows(execute, 'corrections', rows);
}
