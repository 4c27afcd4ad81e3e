import { PAGE_SIZE } from '../../config/limits';
import {
  countItems,
  countRangeRows,
  selectBorrowerRows,
  selectMatchRanges,
  selectRangeRows,
} from '../../db/itemLists';
import {
  getMatchSection,
  listDueSections,
  UNTITLED_SECTION,
} from '../../domain/itemSections';
import { parseSearch } from '../../domain/search';
import { correctWords } from '../steps/spellingCorrection';
import { createPage } from '../support/pages';
import { getToday } from '../support/time';

/** The consecutive ranges of a list, each with a section `key` and a `rowCount`. */
async function readRanges(execute, query) {
  if (query.search) {
    return (await selectMatchRanges(execute, query)).map((range, index) => ({
      ...range,
      ...getMatchSection(range.rank, index),
    }));
  }
  if (query.filter !== 'checked_out') {
    return [{ ...UNTITLED_SECTION, rowCount: Infinity }];
  }
  const sections = listDueSections(query.today);
  const rowCounts = await countRangeRows(execute, query, sections);
  return sections.map((section, index) => ({
    ...section,
    rowCount: rowCounts[index],
  }));
}

async function readRangeRows(execute, query, range, slice) {
  const { key, title, rowCount } = range;
  if (query.filter === 'overdue' && !title) {
    const rows = await selectBorrowerRows(execute, query, range, slice);
    return rows.map(({ groupRowCount, ...row }) => ({
      ...row,
      section: {
        key: `${range.rank} ${row.borrowerKey}`,
        title: row.borrower,
        rowCount: groupRowCount,
        borrowerKey: row.borrowerKey,
      },
    }));
  }
  const section = title ? { key, title, rowCount } : { key };
  const rows = await selectRangeRows(execute, query, range, slice);
  return rows.map(row => Object.assign(row, { section }));
}

async function readRows(execute, query, ranges, { offset, rowCount }) {
  let rows = [];
  let rangeOffset = offset;
  for (const range of ranges) {
    const slice = {
      offset: rangeOffset,
      rowCount: Math.min(range.rowCount - rangeOffset, rowCount - rows.length),
    };
    if (slice.rowCount > 0) {
      rows = rows.concat(await readRangeRows(execute, query, range, slice));
    }
    rangeOffset = Math.max(0, rangeOffset - range.rowCount);
  }
  return rows;
}

/** Returns the ranges of `query`, or of its corrected search if it has none. */
async function resolveQuery(context, execute, query) {
  const ranges = await readRanges(execute, query);
  const correctedSearch =
    ranges.length === 0 &&
    (await correctWords(execute, query, context.spellingCorrections));
  if (correctedSearch) {
    const correctedQuery = { ...query, search: parseSearch(correctedSearch) };
    const correctedRanges = await readRanges(execute, correctedQuery);
    if (correctedRanges.length > 0) {
      return {
        query: correctedQuery,
        ranges: correctedRanges,
        correctedSearch,
      };
    }
  }
  return { query, ranges };
}

/**
 * One page of the items in `filter` that match `search`. Each row has its
 * `section` and `isSectionStart`. The page of a search has `resultCount`, and
 * `correctedSearch` if its spelling was corrected. A call whose `signal` aborts
 * while it waits for the database runs no statement.
 */
export function listItems(
  context,
  { filter, search = '', cursor = null, rowCount = PAGE_SIZE },
  { signal } = {},
) {
  return context.database.runQuery(async execute => {
    if (signal?.aborted) {
      return createPage([]);
    }
    const offset = cursor?.offset ?? 0;
    const searchedText = cursor?.search ?? search;
    const { query, ranges, correctedSearch } = await resolveQuery(
      context,
      execute,
      {
        filter,
        search: parseSearch(searchedText),
        today: getToday(context),
      },
    );
    const rows = await readRows(execute, query, ranges, { offset, rowCount });
    rows.forEach((row, index) => {
      const previousKey = rows[index - 1]?.section.key ?? cursor?.sectionKey;
      row.isSectionStart = row.section.key !== previousKey;
    });
    const createCursor = ({ section }) => ({
      offset: offset + rowCount,
      search: correctedSearch ?? searchedText,
      sectionKey: section.key,
    });
    return {
      ...createPage(rows, createCursor, rowCount),
      ...(query.search && {
        resultCount: ranges.reduce((sum, range) => sum + range.rowCount, 0),
        correctedSearch,
      }),
    };
  });
}

export function getItemCounts(context) {
  return context.database.runQuery(execute =>
    countItems(execute, getToday(context)),
  );
}
