import { toComparisonKey } from '../domain/textKeys';
import { insertRows } from './statements';

const RECENT_BORROWER_COUNT = 8;

export function insertBorrowers(execute, names) {
  const rows = names.map(name => ({
    borrower_key: toComparisonKey(name),
    name,
  }));
  return insertRows(execute, 'borrowers', rows, 'INSERT OR IGNORE');
}

/** Makes `typedName` the most recent borrower and returns its stored spelling. */
export async function recordBorrower(execute, typedName) {
  const key = toComparisonKey(typedName);
  const [{ name } = { name: typedName }] = await execute(
    'SELECT name FROM borrowers WHERE borrower_key = ?',
    [key],
  );
  await execute('DELETE FROM borrowers WHERE borrower_key = ?', [key]);
  await insertBorrowers(execute, [name]);
  return name;
}

export async function selectRecentBorrowers(execute, typedText) {
  const key = toComparisonKey(typedText);
  const rows = await execute(
    `SELECT name FROM borrowers ${key && 'WHERE instr(borrower_key, ?)'}
      ORDER BY sequence DESC LIMIT ${RECENT_BORROWER_COUNT}`,
    key ? [key] : [],
  );
  return rows.map(row => row.name);
}
