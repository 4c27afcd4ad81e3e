import { hasItemWithWord, STATE_WORDS } from '../../db/itemSearch';
import { selectCandidateWords } from '../../db/searchWords';
import { isCorrectable, rankCorrections } from '../../domain/search';

async function correctWord(execute, word, isKnownMissing) {
  if (
    !isCorrectable(word) ||
    (!isKnownMissing && (await hasItemWithWord(execute, word)))
  ) {
    return word;
  }
  const vocabulary = await selectCandidateWords(execute, word);
  for (const entry of rankCorrections(word, [...STATE_WORDS, ...vocabulary])) {
    // The vocabulary keeps the words of renamed and deleted items.
    if (await hasItemWithWord(execute, entry)) {
      return entry;
    }
  }
  return word;
}

/**
 * The text of a `search` that matched nothing, respelled; null if it is unchanged.
 * `corrections` maps the previous call's misspelled words to their respelling, so
 * that a keystroke corrects only the word that is being typed.
 */
export async function correctWords(
  execute,
  { filter, search: { words } },
  corrections,
) {
  const isKnownMissing = filter === 'all' && words.length === 1;
  const previousCorrections = new Map(corrections);
  previousCorrections.delete(words.at(-1));
  corrections.clear();
  const correctedWords = [];
  for (const word of words) {
    const correctedWord =
      previousCorrections.get(word) ??
      (await correctWord(execute, word, isKnownMissing));
    if (correctedWord !== word) {
      corrections.set(word, correctedWord);
    }
    correctedWords.push(correctedWord);
  }
  const correctedSearch = correctedWords.join(' ');
  return correctedSearch === words.join(' ')
    ? null
    : correctedSearch.normalize('NFC');
}
