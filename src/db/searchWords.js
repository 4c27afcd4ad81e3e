import { extractWords } from '../domain/search';
import { insertRows } from './statements';

/** `sources` are `{ itemId, values }`, where `values` is text of that item. */
export function insertSearchWords(execute, sources) {
  const itemIdsByWord = new Map();
  for (const { itemId, values } of sources) {
    extractWords(values).forEach(word => itemIdsByWord.set(word, itemId));
  }
  const rows = [...itemIdsByWord].map(([word, itemId]) => ({
    word,
    item_id: itemId,
  }));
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
