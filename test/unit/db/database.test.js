import { createContext, getDatabaseErrorType } from '../../../src/api/context';
import { getItemCounts } from '../../../src/api/items/itemLists';
import { yieldToEventLoop } from '../../../src/utils/async';
import { createFakeDatabaseFile } from '../../fakes/database';
import { createFakeServices } from '../../fakes/services';
import {
  createSeededContext,
  createTags,
  queryRows,
} from '../../support/operations';
import { createPopulatedContext } from '../support/populatedDatabase';
import { listTags } from '../support/queries';

const WRITE_STATEMENT = /^(?!PRAGMA|SELECT)|(user_version|journal_mode) *=/;

async function createFileBytes(userVersion) {
  const context = await createSeededContext(createTags(50));
  if (userVersion) {
    queryRows(context, `PRAGMA user_version = ${userVersion}`);
  }
  return Buffer.from(context.services.databaseFile.exportBytes());
}

function createServices(bytes) {
  return createFakeServices({
    databaseFile: createFakeDatabaseFile({ bytes: Uint8Array.from(bytes) }),
  });
}

describe('opening', () => {
  test.each([
    ['a later schema version', 'newer', () => createFileBytes(999)],
    [
      'an overwritten header',
      'corrupt',
      async () => (await createFileBytes()).fill(7, 0, 100),
    ],
    [
      'a truncated file',
      'corrupt',
      async () => (await createFileBytes()).subarray(0, 10000),
    ],
  ])(
    '%s is reported as %s and left untouched',
    async (_, expectedType, createBytes) => {
      const services = createServices(await createBytes());
      const statements = [];
      services.databaseFile.beforeExecute = sql => statements.push(sql);
      expect(
        await createContext(services).then(
          () => 'opened',
          getDatabaseErrorType,
        ),
      ).toBe(expectedType);
      expect(statements.filter(sql => WRITE_STATEMENT.test(sql))).toEqual([]);
      expect(services.databaseFile.archives).toEqual([]);
    },
  );

  test('damage found by a later query is reported to onFatalError', async () => {
    const services = createServices(await createFileBytes());
    const rootPages = queryRows(
      await createContext(services),
      "SELECT rootpage FROM sqlite_master WHERE tbl_name = 'items' AND rootpage",
    );
    const [{ page_size: pageSize }] =
      services.databaseFile.query('PRAGMA page_size');
    const bytes = services.databaseFile.exportBytes();
    rootPages.forEach(({ rootpage }) =>
      bytes.fill(7, (rootpage - 1) * pageSize, rootpage * pageSize),
    );

    const onFatalError = jest.fn();
    const context = await createContext(createServices(bytes), onFatalError);
    await expect(listTags(context, 'all')).rejects.toThrow('malformed');
    expect(onFatalError).toHaveBeenCalledTimes(1);
  });

  test('a failed open and a failed migration can both be retried', async () => {
    const services = createFakeServices();
    const { databaseFile } = services;
    databaseFile.openError = new Error('unable to open database file');
    expect(await createContext(services).catch(getDatabaseErrorType)).toBe(
      'unavailable',
    );

    databaseFile.openError = null;
    databaseFile.beforeExecute = sql =>
      sql.includes('TABLE reminders') &&
      Promise.reject(new Error('disk I/O error'));
    await expect(createContext(services)).rejects.toThrow('disk I/O error');
    expect(databaseFile.query('SELECT name FROM sqlite_master')).toEqual([]);

    databaseFile.beforeExecute = null;
    expect((await getItemCounts(await createContext(services))).all).toBe(0);
  });
});

test('a read never sees a transaction that is still open', async () => {
  const context = await createSeededContext(['A']);
  let concurrentRead;
  const write = context.database.runTransaction(async execute => {
    await execute('DELETE FROM items');
    concurrentRead = listTags(context, 'all');
    await yieldToEventLoop();
    throw new Error('Aborted');
  });
  await expect(write).rejects.toThrow('Aborted');
  expect(await concurrentRead).toEqual(['A']);
});

test.each([
  ["UPDATE items SET asset_tag_key = 'same'", 'UNIQUE'],
  [
    'UPDATE active_loans SET item_id = (SELECT MIN(item_id) FROM active_loans)',
    'UNIQUE',
  ],
  [
    'UPDATE sheet_assignments SET item_id = (SELECT MIN(item_id) FROM sheet_assignments)',
    'UNIQUE',
  ],
  ["UPDATE items SET status = 'overdue'", 'CHECK'],
  ["UPDATE items SET condition = 'lost'", 'CHECK'],
  ["UPDATE item_transactions SET type = 'renewal'", 'CHECK'],
  ["UPDATE item_transactions SET condition = 'lost'", 'CHECK'],
  ["UPDATE cart_items SET condition = 'lost'", 'CHECK'],
  ["UPDATE cart_items SET cart_type = 'other'", 'CHECK'],
  ["UPDATE approval_sheets SET state = 'sent' WHERE state = 'draft'", 'CHECK'],
  [
    "UPDATE approval_sheets SET state = 'approved' WHERE state = 'pending'",
    'CHECK',
  ],
  ["DELETE FROM items WHERE status = 'checked_out'", 'FOREIGN KEY'],
  ["DELETE FROM items WHERE status = 'pending'", 'FOREIGN KEY'],
  ['DELETE FROM item_transactions', 'FOREIGN KEY'],
  ["DELETE FROM approval_sheets WHERE state = 'fulfilled'", 'FOREIGN KEY'],
])('"%s" fails a %s constraint', async (sql, constraintType) => {
  const { database } = await createPopulatedContext();
  await expect(
    database.runTransaction(execute => execute(sql)),
  ).rejects.toThrow(`${constraintType} constraint failed`);
});
