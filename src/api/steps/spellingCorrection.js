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

/** The text of a `search` that matched nothing, respelled; null if it is unchanged. */
export async function correctWords(execute, { filter, search: { words } }) {
  const isKnownMissing = filter === 'all' && words.length === 1;
  const correctedWords = [];
  for (const word of words) {
    correctedWords.push(await correctWord(execute, word, isKnownMissing));
  }
  const correctedSearch = correctedWords.join(' ');
  return correctedSearch === words.join(' ')
    ? null
    : correctedSearch.normalize('NFC');
}
