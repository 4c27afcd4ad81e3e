import { createSortKey, toSearchText } from '../domain/search';
import { toComparisonKey } from '../domain/textKeys';
import { insertSearchWords } from './searchWords';

/** The columns that order an item and match it by its own fields. */
export function toSearchColumns(item) {
  const { name, assetTag, category, homeLocation, serial } = item;
  return {
    sort_key: createSortKey(name, toComparisonKey(assetTag)),
    search_text: toSearchText(name, assetTag, serial, category, homeLocation),
  };
}

/** The `borrower_search_text` for `values`, the text of an item's loan or sheet. */
export function toBorrowerSearchText(values) {
  return toSearchText(...values);
}

// Tags and serials are left out, so that a search is never corrected to one.
export function insertItemWords(execute, items) {
  return insertSearchWords(
    execute,
    items.map(item => ({
      itemId: item.id,
      values: [item.name, item.category, item.homeLocation],
    })),
  );
}
