import { extractWords } from '../domain/search';
import { insertRows } from './statements';

export function insertSearchWords(execute, values) {
  const rows = extractWords(values).map(word => ({ word }));
  return insertRows(execute, 'search_words', rows, 'INSERT OR IGNORE');
}

/** A misspelling rarely changes both the start and the end of a word. */
export async function selectCandidateWords(execute, term) {
  const rows = await execute(
    `SELECT word FROM search_words WHERE length(word) >= length(?) - 2
      AND (substr(word, 1, 1) = substr(?, 1, 1)
        OR substr(word, -2) = substr(?, -2))`,
    [term, term, term],
  );
  return rows.map(row => row.word);
}
