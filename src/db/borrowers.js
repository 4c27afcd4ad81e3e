import { MAX_TEXT_LENGTH } from '../config/limits';
import { foldText, listLetterVariants } from '../domain/search';
import { toBorrowerKey } from '../domain/textKeys';
import { executeWhereIn, insertRows } from './statements';

const RECENT_BORROWER_COUNT = 8;

/** Stores those of `names` that are new. Returns `findStoredName(name)`. */
export async function insertBorrowers(execute, names) {
  const rows = names.map(name => ({ borrower_key: toBorrowerKey(name), name }));
  await insertRows(execute, 'borrowers', rows, 'INSERT OR IGNORE');
  const storedRows = await executeWhereIn(
    execute,
    'SELECT borrower_key, name FROM borrowers WHERE borrower_key IN',
    rows.map(row => row.borrower_key),
  );
  const namesByKey = new Map(
    storedRows.map(row => [row.borrower_key, row.name]),
  );
  return name => namesByKey.get(toBorrowerKey(name));
}

/** The stored spelling of `typedName`, or `newName` if it is new. */
export async function selectBorrowerName(
  execute,
  typedName,
  newName = typedName,
) {
  const [row] = await execute(
    'SELECT name FROM borrowers WHERE borrower_key = ?',
    [toBorrowerKey(typedName)],
  );
  return row?.name ?? newName;
}

/** Makes `typedName` the most recent borrower and returns its stored spelling. */
export async function recordBorrower(execute, typedName) {
  const key = toBorrowerKey(typedName);
  const storedName = await selectBorrowerName(execute, typedName, null);
  if (storedName === null) {
    await insertRows(execute, 'borrowers', [
      { borrower_key: key, name: typedName },
    ]);
    return typedName;
  }
  await execute(
    `UPDATE borrowers SET sequence = (SELECT MAX(sequence) + 1 FROM borrowers)
      WHERE borrower_key = ?`,
    [key],
  );
  return storedName;
}

/**
 * As `recordBorrower`, for a name typed over `previousName`: a new spelling of
 * the same borrower replaces the stored one.
 */
export async function recordCorrectedBorrower(
  execute,
  typedName,
  previousName,
) {
  const key = toBorrowerKey(typedName);
  if (typedName !== previousName && key === toBorrowerKey(previousName)) {
    await execute('UPDATE borrowers SET name = ? WHERE borrower_key = ?', [
      typedName,
      key,
    ]);
  }
  return recordBorrower(execute, typedName);
}

/** Deletes the borrower `name` unless a valid transaction or a sheet has it. */
export async function deleteUnusedBorrower(execute, name) {
  const key = toBorrowerKey(name);
  const [itemTransaction] = await execute(
    'SELECT sequence FROM valid_transactions WHERE borrower_key = ? LIMIT 1',
    [key],
  );
  if (itemTransaction) {
    return;
  }
  const sheets = await execute('SELECT DISTINCT borrower FROM approval_sheets');
  if (!sheets.some(sheet => toBorrowerKey(sheet.borrower) === key)) {
    await execute('DELETE FROM borrowers WHERE borrower_key = ?', [key]);
  }
}

/** A GLOB pattern that matches `key` literally, but for precomposed accents. */
function createNamePattern(key) {
  return key.replace(
    /[\p{L}*?[]/gu,
    character => `[${listLetterVariants(character).join('')}]`,
  );
}

/** Names that match `typedText`; those with a word that starts with it come first. */
export async function selectRecentBorrowers(execute, typedText) {
  // SQLite limits the length of a pattern.
  const key = toBorrowerKey(typedText).slice(0, MAX_TEXT_LENGTH);
  const pattern = createNamePattern(key);
  // Character classes are slow, and an ASCII name needs none.
  const clauses = key
    ? `WHERE CASE length(CAST(borrower_key AS BLOB))
        WHEN length(borrower_key) THEN instr(borrower_key, ?3)
        ELSE borrower_key GLOB ?1 END
      ORDER BY ' ' || borrower_key NOT GLOB ?2, sequence DESC`
    : 'ORDER BY sequence DESC';
  const rows = await execute(
    `SELECT name FROM borrowers ${clauses} LIMIT ${RECENT_BORROWER_COUNT}`,
    key ? [`*${pattern}*`, `* ${pattern}*`, foldText(key)] : [],
  );
  return rows.map(row => row.name);
}

export async function countOverdueLoans(execute, name, today) {
  const [{ loanCount }] = await execute(
    `SELECT COUNT(*) AS loanCount FROM active_loans
      WHERE borrower_key = ? AND due_date < ?`,
    [toBorrowerKey(name), today],
  );
  return loanCount;
}
