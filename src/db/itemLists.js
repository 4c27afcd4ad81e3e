import { isLoanFilter } from '../domain/itemSections';
import { createSubstringCondition } from './itemSearch';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_TABLES } from './itemView';
import { executeWithBinder } from './parameters';

const MAX_SEQUENCE_LIST_LENGTH = 200;

// A `query` is `{ filter, search, today }`, where `search` is from `parseSearch`.
// A `range` narrows it by due date (`after`, `before`) or by match `rank`:
// `code`, `phrase` or `partial`.

// Joining by sort_key lets a search reject a loan without reading its item's row.
function getTables({ filter, search }, range = {}) {
  if (range.sequenceList) {
    return isLoanFilter(filter)
      ? 'items NOT INDEXED CROSS JOIN active_loans loans ON loans.item_id = items.id'
      : 'items NOT INDEXED';
  }
  const searchedItems = 'items INDEXED BY items_for_search';
  if (!isLoanFilter(filter)) {
    return search || filter === 'all'
      ? searchedItems
      : 'items INDEXED BY items_by_status';
  }
  return search
    ? `active_loans loans CROSS JOIN ${searchedItems} ON items.sort_key = loans.sort_key`
    : 'active_loans loans';
}

/** SQL for the expression that is given for an item's rank, or else NULL. */
function createRankExpression(
  bind,
  search,
  { code = 'NULL', phrase = 'NULL', partial = 'NULL' },
) {
  return `CASE WHEN ${createSubstringCondition(bind, search.phrase)}
    THEN CASE WHEN instr(items.search_text, ${bind(search.code)})
      THEN ${code} ELSE ${phrase} END
    ELSE ${partial} END`;
}

function listSearchConditions(bind, search, { rank, sequenceList, firstKey }) {
  if (sequenceList) {
    return [`items.sequence IN (${sequenceList})`];
  }
  return [
    firstKey && `items.sort_key >= ${bind(firstKey)}`,
    ...search.terms.map(term => createSubstringCondition(bind, term)),
    rank && createRankExpression(bind, search, { [rank]: '1' }),
  ];
}

function createCondition(bind, { filter, search, today }, range = {}) {
  const before = filter === 'overdue' ? today : range.before;
  const filterConditions = isLoanFilter(filter)
    ? [
        range.after && `loans.due_date > ${bind(range.after)}`,
        before && `loans.due_date < ${bind(before)}`,
      ]
    : [filter !== 'all' && `items.status = ${bind(filter)}`];
  const conditions = [
    ...filterConditions,
    ...(search ? listSearchConditions(bind, search, range) : []),
  ];
  return conditions.filter(Boolean).join(' AND ') || '1';
}

/**
 * The ranges of a search that have rows, best first, each with its `rowCount`.
 * Reading a range's rows needs no second full scan: a small one has the
 * `sequenceList` of its items, and a large one starts at its `firstKey`.
 */
export async function selectMatchRanges(execute, query) {
  // GROUP BY would sort every match, so one aggregate lists the matches of the
  // two best ranks, with the sequence of an exact code negated.
  const [{ rowCount, firstKey, matchList, rankedList }] =
    await executeWithBinder(
      execute,
      bind => `SELECT COUNT(*) AS rowCount, MIN(items.sort_key) AS firstKey,
        CASE WHEN COUNT(*) <= ${MAX_SEQUENCE_LIST_LENGTH}
          THEN group_concat(items.sequence) END AS matchList,
        group_concat(${createRankExpression(bind, query.search, {
          code: '-items.sequence',
          phrase: 'items.sequence',
        })}) AS rankedList
      FROM ${getTables(query)} WHERE ${createCondition(bind, query)}`,
    );
  const ranked = rankedList?.split(',') ?? [];
  const codes = rankedList?.match(/-\d+/g) ?? [];
  const createRange = (rank, count, listSequences) => ({
    rank,
    rowCount: count,
    firstKey,
    sequenceList: count <= MAX_SEQUENCE_LIST_LENGTH && listSequences(),
  });
  return [
    createRange('code', codes.length, () => codes.map(Math.abs)),
    createRange('phrase', ranked.length - codes.length, () =>
      ranked.filter(sequence => sequence > 0),
    ),
    createRange('partial', rowCount - ranked.length, () => {
      const excluded = new Set(matchList && ranked.map(Math.abs));
      return matchList?.split(',').filter(text => !excluded.has(Number(text)));
    }),
  ].filter(range => range.rowCount > 0);
}

/** The number of rows in each of `ranges`. */
export async function countRangeRows(execute, query, ranges) {
  const rows = await executeWithBinder(execute, bind =>
    ranges
      .map(
        range => `SELECT COUNT(*) AS rowCount FROM ${getTables(query)}
          WHERE ${createCondition(bind, query, range)}`,
      )
      .join(' UNION ALL '),
  );
  return rows.map(row => row.rowCount);
}

// The item view is joined after OFFSET, so a skipped row costs one index entry.
function createViewSql(pageSql, order, columns = []) {
  return `SELECT ${[ITEM_VIEW_COLUMNS, ...columns]}
    FROM (${pageSql}) page CROSS JOIN ${ITEM_VIEW_TABLES}
    WHERE items.sort_key = page.row_key ORDER BY ${order}`;
}

/** Item views by name, or by due date in a filter of loans. */
export function selectRangeRows(execute, query, range, { offset, rowCount }) {
  const [columns, order] = isLoanFilter(query.filter)
    ? ['loans.due_date AS row_date, loans.sort_key', 'row_date, row_key']
    : ['items.sort_key', 'row_key'];
  return executeWithBinder(execute, bind =>
    createViewSql(
      `SELECT ${columns} AS row_key FROM ${getTables(query, range)}
        WHERE ${createCondition(bind, query, range)}
        ORDER BY ${order} LIMIT ${rowCount} OFFSET ${offset}`,
      order,
    ),
  );
}

/**
 * As `selectRangeRows`, grouped by borrower, with the earliest due date first.
 * `groupRowCount` is the number of rows of a row's borrower.
 */
export function selectBorrowerRows(
  execute,
  query,
  range,
  { offset, rowCount },
) {
  const order = 'group_date, group_key, row_date, row_key';
  return executeWithBinder(execute, bind => {
    const tables = getTables(query, range);
    const condition = createCondition(bind, query, range);
    const groups = `(SELECT loans.borrower_key AS group_key,
        COUNT(*) AS group_count, MIN(loans.due_date) AS group_date
      FROM ${tables} WHERE ${condition} GROUP BY group_key
      ORDER BY group_date, group_key LIMIT ${
        offset + rowCount
      }) borrower_groups`;
    // The outer loop is over the list of items, if there is one.
    const loops = range.sequenceList ? [tables, groups] : [groups, tables];
    return createViewSql(
      `SELECT borrower_groups.*, loans.due_date AS row_date,
          loans.sort_key AS row_key
        FROM ${loops.join(' CROSS JOIN ')}
        WHERE loans.borrower_key = group_key AND ${condition}
        ORDER BY ${order} LIMIT ${rowCount} OFFSET ${offset}`,
      order,
      ['group_count AS groupRowCount'],
    );
  });
}

export function selectOverdueLoans(execute, borrowerKey, today) {
  return execute(
    `SELECT borrowers.name AS borrower, items.name AS name,
        items.asset_tag AS assetTag, loans.due_date AS dueDate
      FROM borrowers CROSS JOIN active_loans loans USING (borrower_key)
      CROSS JOIN items ON items.id = loans.item_id
      WHERE borrowers.borrower_key = ? AND loans.due_date < ?
      ORDER BY loans.due_date, loans.sort_key`,
    [borrowerKey, today],
  );
}

// COUNT(*) of a whole table reads its pages, not its rows, so the two largest
// statuses are not counted row by row.
export async function countItems(execute, today) {
  const [{ total, pending, ...counts }] = await execute(
    `SELECT (SELECT COUNT(*) FROM items) AS total,
      (SELECT COUNT(*) FROM items WHERE status = 'pending') AS pending,
      (SELECT COUNT(*) FROM items WHERE status = 'retired') AS retired,
      (SELECT COUNT(*) FROM active_loans) AS checked_out,
      (SELECT COUNT(*) FROM active_loans WHERE due_date < ?1) AS overdue,
      (SELECT COUNT(*) FROM active_loans WHERE due_date = ?1) AS dueToday`,
    [today],
  );
  const available = total - pending - counts.retired - counts.checked_out;
  return { all: total, available, ...counts };
}
