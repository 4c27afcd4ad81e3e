import { getCart } from '../../../src/api/carts/carts';
import { listItems } from '../../../src/api/items/itemLists';
import { listItemHistory } from '../../../src/api/items/items';
import { AppError } from '../../../src/domain/AppError';
import { yieldToEventLoop } from '../../../src/utils/async';
import { getItemId, queryRows } from '../../support/operations';

export function getTags(rows) {
  return rows.map(row => row.assetTag);
}

/** Follows `nextCursor` through every page of `listPage`. */
export async function readAllPages(context, listPage, query = {}) {
  const rows = [];
  let cursor = null;
  do {
    const page = await listPage(context, { ...query, cursor });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

export async function listTags(context, filter, search) {
  return getTags(await readAllPages(context, listItems, { filter, search }));
}

export async function getCartRows(context, cartType) {
  return (await getCart(context, cartType)).rows;
}

export async function getCartTags(context, cartType = 'check_out') {
  return getTags(await getCartRows(context, cartType));
}

/** The item's transactions and corrections, newest first. */
export function getHistory(context, assetTag) {
  return readAllPages(context, listItemHistory, {
    itemId: getItemId(context, assetTag),
  });
}

/** Every row of every table, by table name. */
export function dumpDatabase(context) {
  const tables = queryRows(
    context,
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      queryRows(
        context,
        name === 'properties'
          ? 'SELECT * FROM properties ORDER BY name'
          : `SELECT * FROM ${name}`,
      ),
    ]),
  );
}

/** Asserts that the operation throws an AppError and writes nothing; returns it. */
export async function expectRefusal(context, runOperation, userMessagePattern) {
  // Lets the position of an earlier scan reach its cart row first.
  await yieldToEventLoop();
  const tablesBefore = dumpDatabase(context);
  const error = await runOperation().then(
    () => null,
    reason => reason,
  );
  expect(error).toBeInstanceOf(AppError);
  expect(error.userMessage).toMatch(userMessagePattern);
  expect(dumpDatabase(context)).toEqual(tablesBefore);
  return error;
}
