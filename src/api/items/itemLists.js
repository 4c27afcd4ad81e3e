import {
  countItems,
  hasItemWithTerm,
  selectItemPage,
} from '../../db/itemLists';
import { selectCandidateWords } from '../../db/searchWords';
import {
  isCorrectable,
  rankCorrections,
  splitSearchTerms,
} from '../../domain/search';
import { createPage } from '../support/pages';
import { getToday } from '../support/time';

async function correctTerm(execute, term, isKnownMissing) {
  if (
    !isCorrectable(term) ||
    (!isKnownMissing && (await hasItemWithTerm(execute, term)))
  ) {
    return term;
  }
  const vocabulary = await selectCandidateWords(execute, term);
  for (const word of rankCorrections(term, vocabulary)) {
    // The vocabulary keeps the words of renamed and deleted items.
    if (await hasItemWithTerm(execute, word)) {
      return word;
    }
  }
  return term;
}

/** Returns the terms with misspellings replaced, or null if there are none. */
async function correctTerms(execute, { filter, terms }) {
  const isKnownMissing = filter === 'all' && terms.length === 1;
  const correctedTerms = [];
  for (const term of terms) {
    correctedTerms.push(await correctTerm(execute, term, isKnownMissing));
  }
  return correctedTerms.join() === terms.join() ? null : correctedTerms;
}

async function readItemPage(execute, query) {
  return createPage(
    await selectItemPage(execute, query),
    ({ sortKey, dueDate }) => ({ sortKey, dueDate, terms: query.terms }),
  );
}

/**
 * One page of the items in `filter` that match `search`. A first page found by
 * correcting the spelling has `correctedSearch`.
 */
export function listItems(context, { filter, search = '', cursor = null }) {
  const query = {
    filter,
    terms: cursor?.terms ?? splitSearchTerms(search),
    after: cursor,
    today: getToday(context),
  };
  return context.database.runQuery(async execute => {
    const page = await readItemPage(execute, query);
    const terms =
      !cursor && page.rows.length === 0 && (await correctTerms(execute, query));
    if (!terms) {
      return page;
    }
    const correctedPage = await readItemPage(execute, { ...query, terms });
    return correctedPage.rows.length === 0
      ? page
      : { ...correctedPage, correctedSearch: terms.join(' ') };
  });
}

export function getItemCounts(context) {
  return context.database.runQuery(execute =>
    countItems(execute, getToday(context)),
  );
}
