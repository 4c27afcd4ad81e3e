import { CONDITION_LABELS } from '../domain/conditions';
import { STATUS_LABELS } from '../domain/itemStatus';
import {
  createSortKey,
  extractWords,
  toCodeSearchText,
  toSearchText,
} from '../domain/search';
import { toComparisonKey } from '../domain/textKeys';
import { executeWithBinder } from './parameters';
import { insertSearchWords } from './searchWords';

const MAX_CODE_POINT = '\u{10FFFF}';

// All of these columns are in the index `items_for_search`.
const TEXT_COLUMNS = [
  'items.search_text',
  'items.borrower_search_text',
  'items.condition_search_text',
];
const LABELED_STATES = [
  [CONDITION_LABELS.damaged, "items.condition = 'damaged'"],
  [CONDITION_LABELS.missing_part, "items.condition = 'missing_part'"],
  [STATUS_LABELS.lost, 'items.lost_by IS NOT NULL'],
].map(([label, condition]) => ({ text: toSearchText(label), condition }));

/** Words that find an item although no text of its own has them. */
export const STATE_WORDS = extractWords(LABELED_STATES.map(({ text }) => text));

/** The columns that order an item and match it by its own fields. */
export function toSearchColumns(item) {
  const { name, assetTag, category, homeLocation, serial, notes } = item;
  return {
    sort_key: createSortKey(name, toComparisonKey(assetTag)),
    search_text:
      toSearchText(name, category, homeLocation, notes) +
      toCodeSearchText(assetTag) +
      toCodeSearchText(serial),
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
      values: [
        item.name,
        item.category,
        item.homeLocation,
        item.notes,
        item.conditionNote,
      ],
    })),
  );
}

/** SQL that is true if the search text of `items` has `substring`. */
export function createSubstringCondition(bind, substring) {
  // GLOB is faster than instr(), except for a pattern that starts with a space;
  // brackets make its wildcards literal.
  const isPhrase = substring.startsWith(' ');
  const parameter = bind(
    isPhrase ? substring : `*${substring.replace(/[*?[]/g, '[$&]')}*`,
  );
  const createTest = column =>
    isPhrase ? `instr(${column}, ${parameter})` : `${column} GLOB ${parameter}`;
  const conditions = [
    // NOTNULL saves the call for the columns that most items leave empty.
    ...TEXT_COLUMNS.map(
      column => `${column} NOTNULL AND ${createTest(column)}`,
    ),
    ...LABELED_STATES.filter(({ text }) => text.includes(substring)).map(
      state => state.condition,
    ),
  ];
  return `(${conditions.join(' OR ')})`;
}

/**
 * Whether `word` starts a tag or a serial, or is in an item's other text. Items
 * are scanned only if the vocabulary has it and leads to none that still does.
 */
export async function hasItemWithWord(execute, word) {
  const isStateWord = STATE_WORDS.some(entry => entry.includes(word));
  const rows = await executeWithBinder(execute, bind => {
    const condition = createSubstringCondition(bind, word);
    const [start, end] = [bind(word), bind(word + MAX_CODE_POINT)];
    const prefixRange = `BETWEEN ${start} AND ${end}`;
    const vocabularyMatch = isStateWord
      ? 'SELECT 1'
      : `SELECT 1 FROM search_words WHERE instr(word, ${start}) LIMIT 1`;
    return `SELECT 1 AS found FROM search_words
        CROSS JOIN items ON items.id = item_id
        WHERE word ${prefixRange} AND ${condition}
      UNION ALL SELECT 1 FROM items WHERE asset_tag_key ${prefixRange}
      UNION ALL SELECT 1 FROM items WHERE serial_key ${prefixRange}
      UNION ALL SELECT 1 FROM (${vocabularyMatch})
        CROSS JOIN items INDEXED BY items_for_search WHERE ${condition}
      LIMIT 1`;
  });
  return rows.length > 0;
}
