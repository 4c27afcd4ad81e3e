import { PAGE_SIZE } from '../config/limits';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_JOINS } from './itemView';
import { toCountsByName } from './statements';

const MAX_CODE_POINT = '\u{10FFFF}';

// instr() has no wildcards, so a term is always literal.
const TERM_CONDITION = `(instr(items.search_text, ?)
  OR instr(items.borrower_search_text, ?))`;

// Joining by sort_key lets a search reject a loan without reading its item's row.
const LOANS_WITH_ITEMS = `active_loans loans
  CROSS JOIN items INDEXED BY items_for_search ON items.sort_key = loans.sort_key`;

/** `conditions` are `[sql, ...parameters]`, or falsy when they do not apply. */
function selectPage(execute, { tables, conditions, order, terms, rowCount }) {
  const clauses = [
    ...conditions.filter(Boolean),
    ...terms.map(term => [TERM_CONDITION, term, term]),
  ];
  return execute(
    `SELECT ${ITEM_VIEW_COLUMNS} FROM ${tables} ${ITEM_VIEW_JOINS}
      WHERE ${clauses.map(([sql]) => sql).join(' AND ') || 1}
      ORDER BY ${order} LIMIT ${rowCount}`,
    clauses.flatMap(([, ...parameters]) => parameters),
  );
}

function selectPageByName(execute, { filter, terms, after }) {
  const isFiltered = filter !== 'all';
  const index =
    isFiltered && terms.length === 0 ? 'items_by_status' : 'items_for_search';
  return selectPage(execute, {
    tables: `items INDEXED BY ${index}
      LEFT JOIN active_loans loans ON loans.item_id = items.id`,
    conditions: [
      isFiltered && ['items.status = ?', filter],
      after && ['items.sort_key > ?', after.sortKey],
    ],
    order: 'items.sort_key',
    terms,
    rowCount: PAGE_SIZE,
  });
}

// Without row values, a two-column keyset takes one index seek a column.
async function selectPageByDueDate(execute, { filter, terms, after, today }) {
  const selectLoans = (keysetCondition, rowCount) =>
    selectPage(execute, {
      tables: LOANS_WITH_ITEMS,
      conditions: [
        filter === 'overdue' && ['loans.due_date < ?', today],
        keysetCondition,
      ],
      order: 'loans.due_date, loans.sort_key',
      terms,
      rowCount,
    });
  if (!after) {
    return selectLoans(null, PAGE_SIZE);
  }
  const sameDateRows = await selectLoans(
    ['loans.due_date = ? AND loans.sort_key > ?', after.dueDate, after.sortKey],
    PAGE_SIZE,
  );
  const laterRows = await selectLoans(
    ['loans.due_date > ?', after.dueDate],
    PAGE_SIZE - sameDateRows.length,
  );
  return [...sameDateRows, ...laterRows];
}

/** One page of item views. `query.after` is the previous page's last row. */
export function selectItemPage(execute, query) {
  return query.filter === 'checked_out' || query.filter === 'overdue'
    ? selectPageByDueDate(execute, query)
    : selectPageByName(execute, query);
}

/** Scans only if no word that starts with `term` leads to a matching item. */
export async function hasItemWithTerm(execute, term) {
  const rows = await execute(
    `SELECT 1 AS found FROM search_words CROSS JOIN items ON items.id = item_id
      WHERE word BETWEEN ? AND ? AND ${TERM_CONDITION}
      UNION ALL SELECT 1 FROM items WHERE ${TERM_CONDITION} LIMIT 1`,
    [term, term + MAX_CODE_POINT, term, term, term, term],
  );
  return rows.length > 0;
}

export async function countItems(execute, today) {
  const rows = await execute(
    `SELECT status AS name, COUNT(*) AS count FROM items GROUP BY status
      UNION ALL SELECT 'all', COUNT(*) FROM items
      UNION ALL SELECT 'overdue', COUNT(*) FROM active_loans WHERE due_date < ?
      UNION ALL SELECT 'dueToday', COUNT(*) FROM active_loans WHERE due_date = ?`,
    [today, today],
  );
  return toCountsByName(
    ['all', 'available', 'checked_out', 'overdue', 'retired', 'dueToday'],
    rows,
  );
}
