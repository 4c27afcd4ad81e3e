import { extractWords } from '../domain/search';
import { insertRows } from './statements';

const MAX_CANDIDATE_COUNT = 8;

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

/**
 * The words that share the most letter pairs with `word`, which has only
 * letters. A misspelling rarely changes both the start and the end of a word.
 */
export async function selectCandidateWords(execute, word) {
  const letters = [...word];
  const pairs = letters
    .slice(1)
    .map((letter, index) => letters[index] + letter);
  const sharedPairCount = pairs
    .map((_, index) => `(instr(word, ?${index + 4}) > 0)`)
    .join(' + ');
  const rows = await execute(
    `SELECT word FROM search_words
      WHERE (word GLOB ?2 OR word GLOB ?3) AND length(word) >= length(?1) - 2
      ORDER BY ${sharedPairCount} DESC, abs(length(word) - length(?1)), word
      LIMIT ${MAX_CANDIDATE_COUNT}`,
    [word, `${letters[0]}*`, `*${letters.slice(-2).join('')}`, ...pairs],
  );
  return rows.map(row => row.word);
}
