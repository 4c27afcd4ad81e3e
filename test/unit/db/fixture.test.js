import { readFileSync } from 'fs';
import path from 'path';
import {
  getCartDetails,
  getCartRows,
  getRecentBorrowers,
} from '../../../src/api/carts/carts';
import { exportHistory } from '../../../src/api/data/dataExports';
import { getItemCounts } from '../../../src/api/items/itemLists';
import { getItem } from '../../../src/api/items/items';
import { getSheet, listSheets } from '../../../src/api/sheets/sheetLists';
import { createFakeDatabaseFile } from '../../fakes/database';
import {
  createTestContext,
  getItemId,
  queryRows,
  seedSheet,
  SIGN_OFF,
} from '../../support/operations';
import { DAMAGED_ITEM } from '../support/populatedDatabase';
import {
  dumpDatabase,
  getCartTags,
  getHistory,
  getTags,
  listTags,
  readAllPages,
} from '../support/queries';
import { WRITE_OPERATIONS } from '../support/writeOperations';

// A database as schema version 1 wrote it. Later versions must migrate this
// file, so it is never regenerated.
const FIXTURE_PATH = path.join(__dirname, '../../fixtures/version-1.sqlite');

let context;

beforeEach(async () => {
  const bytes = new Uint8Array(readFileSync(FIXTURE_PATH));
  context = await createTestContext({
    databaseFile: createFakeDatabaseFile({ bytes }),
  });
});

test('it opens with the schema of a fresh install', async () => {
  const readSchema = openContext =>
    queryRows(
      openContext,
      'SELECT name, sql FROM sqlite_master ORDER BY name',
    ).map(({ name, sql }) => sql?.replace(/\s+/g, ' ') ?? name);
  expect(readSchema(context)).toEqual(readSchema(await createTestContext()));
});

test('items, loans and reminders are intact', async () => {
  expect(await getItemCounts(context)).toMatchObject({
    all: 18,
    available: 8,
    checked_out: 5,
    overdue: 1,
    retired: 1,
  });
  expect(await getItem(context, getItemId(context, 'DAMAGED'))).toMatchObject({
    ...DAMAGED_ITEM,
    condition: 'damaged',
  });
  expect(await getItem(context, getItemId(context, 'OVERDUE'))).toMatchObject({
    borrower: 'Zoë',
    dueDate: '2027-01-05',
    loanLocationText: 'Dock',
  });
  expect(await listTags(context, 'all', 'lattitude munchen')).toEqual([
    'DAMAGED',
  ]);
  expect(await getRecentBorrowers(context, '')).toEqual([
    'Field team B',
    'Zoë',
  ]);
  expect(queryRows(context, 'SELECT * FROM reminders')).toHaveLength(5);
});

test('the history is intact', async () => {
  expect((await exportHistory(context)).rowCount).toBe(9);
  expect(await getHistory(context, 'DAMAGED')).toMatchObject([
    { type: 'check_in', condition: 'damaged', note: 'Cracked' },
    {
      type: 'check_out',
      at: '2027-01-04T09:00:00.000Z',
      lat: 52.5163,
      lng: 13.3777,
      note: 'Survey',
    },
  ]);
});

test('sheets are intact, and their numbers continue', async () => {
  const summaries = await readAllPages(context, listSheets);
  const sheets = await Promise.all(
    summaries.map(({ id }) => getSheet(context, id)),
  );
  const timestamp = '2027-01-07T09:00:00.000Z';
  expect(
    sheets.map(sheet => ({ ...sheet, tags: getTags(sheet.items).join() })),
  ).toMatchObject([
    {
      number: 'SH-0002',
      state: 'pending',
      tags: 'PENDING-1,PENDING-2',
      exportedAt: timestamp,
    },
    {
      number: 'SH-0004',
      state: 'approved',
      tags: 'RELEASED-1,RELEASED-2',
      releasedAt: timestamp,
    },
    {
      number: 'SH-0003',
      state: 'approved',
      tags: 'APPROVED-1,APPROVED-2',
      ...SIGN_OFF,
    },
    { number: 'SH-0001', state: 'draft', tags: 'DRAFT-1,DRAFT-2' },
    { number: 'SH-0005', state: 'fulfilled', tags: 'FULFILLED-1,FULFILLED-2' },
    { number: 'SH-0006', state: 'rejected', tags: 'REJECTED-1,REJECTED-2' },
  ]);
  const sheetId = await seedSheet(context, 'draft', ['DAMAGED']);
  expect((await getSheet(context, sheetId)).number).toBe('SH-0007');
});

test('the carts are intact', async () => {
  expect(await getCartTags(context)).toEqual(['CART']);
  expect(await getCartTags(context, 'draft')).toEqual(['DRAFT-1', 'DRAFT-2']);
  expect((await getCartDetails(context, 'check_out')).borrower).toBe(
    'Field team B',
  );
  expect(await getCartRows(context, 'check_in')).toMatchObject([
    {
      assetTag: 'LENT-1',
      returnCondition: 'missing_part',
      returnNote: 'No charger',
    },
  ]);
});

test.each(WRITE_OPERATIONS)(
  '%s writes to it and leaves it consistent',
  async (_, runOperation) => {
    const initialTables = dumpDatabase(context);
    await runOperation(context);
    expect(dumpDatabase(context)).not.toEqual(initialTables);
    expect(queryRows(context, 'PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
    expect(queryRows(context, 'PRAGMA foreign_key_check')).toEqual([]);
  },
);
