import { getCart } from '../../../src/api/carts/carts';
import { exportHistory } from '../../../src/api/data/dataExports';
import { getItemCounts } from '../../../src/api/items/itemLists';
import { getItem } from '../../../src/api/items/items';
import { getBorrowerHints } from '../../../src/api/loans/borrowers';
import { getSheet, listSheets } from '../../../src/api/sheets/sheetLists';
import { MIGRATIONS } from '../../../src/db/migrations';
import { createFakeDatabaseFile } from '../../fakes/database';
import {
  createTestContext,
  getItemId,
  queryRows,
  seedSheet,
  SIGN_OFF,
} from '../../support/operations';
import { readFixture } from '../support/fixtures';
import { DAMAGED_ITEM } from '../support/populatedDatabase';
import {
  dumpDatabase,
  getCartRows,
  getCartTags,
  getHistory,
  getTags,
  listTags,
  readAllPages,
} from '../support/queries';
import { WRITE_OPERATIONS } from '../support/writeOperations';

// Each fixture has the records of the one before, and more.
const FIXTURES = [
  {
    version: 1,
    itemCounts: { all: 18, checked_out: 5, retired: 1 },
    transactionCount: 9,
    borrowers: ['Field team B', 'Zoë'],
  },
  {
    version: 2,
    itemCounts: { all: 20, checked_out: 6, retired: 2 },
    transactionCount: 14,
    borrowers: ['Field team B', 'Lab 2', 'Zoë'],
  },
];

let context;

const getItemByTag = assetTag => getItem(context, getItemId(context, assetTag));

function openFixtureBeforeEach(version) {
  beforeEach(async () => {
    context = await createTestContext({
      databaseFile: createFakeDatabaseFile({ bytes: readFixture(version) }),
    });
  });
}

test('every schema version has a fixture', () => {
  expect(FIXTURES).toHaveLength(MIGRATIONS.length);
});

describe.each(FIXTURES)('a version $version database', fixture => {
  openFixtureBeforeEach(fixture.version);

  test('opens with the schema of a fresh install', async () => {
    const readSchema = openContext =>
      queryRows(
        openContext,
        'SELECT name, sql FROM sqlite_master ORDER BY name',
      ).map(({ name, sql }) => sql?.replace(/\s+/g, ' ') ?? name);
    expect(readSchema(context)).toEqual(readSchema(await createTestContext()));
  });

  test('keeps its items, loans and reminders', async () => {
    expect(await getItemCounts(context)).toMatchObject({
      ...fixture.itemCounts,
      available: 8,
      overdue: 1,
    });
    expect(await getItemByTag('DAMAGED')).toMatchObject({
      ...DAMAGED_ITEM,
      condition: 'damaged',
      conditionNote: 'Cracked',
    });
    expect(await getItemByTag('OVERDUE')).toMatchObject({
      borrower: 'Zoë',
      dueDate: '2027-01-05',
      loanLocationText: 'Dock',
    });
    expect(await listTags(context, 'all', 'lattitude munchen')).toEqual([
      'DAMAGED',
    ]);
    const { names } = await getBorrowerHints(context, '');
    expect(names).toEqual(fixture.borrowers);
    expect(queryRows(context, 'SELECT * FROM reminders')).toHaveLength(
      fixture.itemCounts.checked_out,
    );
  });

  test('keeps its history', async () => {
    const { rowCount } = await exportHistory(context);
    expect(rowCount).toBe(fixture.transactionCount);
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

  test('keeps its sheets, and continues their numbers', async () => {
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
        exportedItemCount: 2,
      },
      {
        number: 'SH-0003',
        state: 'approved',
        tags: 'APPROVED-1,APPROVED-2',
        ...SIGN_OFF,
      },
      { number: 'SH-0001', state: 'draft', tags: 'DRAFT-1,DRAFT-2' },
      {
        number: 'SH-0005',
        state: 'fulfilled',
        tags: 'FULFILLED-1,FULFILLED-2',
        checkoutCount: 2,
      },
      {
        number: 'SH-0006',
        state: 'rejected',
        tags: 'REJECTED-1,REJECTED-2',
        isWithdrawn: 0,
      },
      {
        number: 'SH-0004',
        state: 'approved',
        tags: 'RELEASED-1,RELEASED-2',
        releasedAt: timestamp,
      },
    ]);
    const sheetId = await seedSheet(context, 'draft', ['DAMAGED']);
    expect((await getSheet(context, sheetId)).number).toBe('SH-0007');
  });

  test('keeps its waiting carts', async () => {
    expect(await getCart(context, 'check_out')).toMatchObject({
      rows: [{ assetTag: 'CART', lat: 52.5163, lng: 13.3777 }],
      details: { borrower: 'Field team B', dueDate: '2027-01-14' },
    });
    expect(await getCartTags(context, 'draft')).toEqual(['DRAFT-1', 'DRAFT-2']);
    expect(await getCartRows(context, 'check_in')).toMatchObject([
      {
        assetTag: 'LENT-1',
        returnCondition: 'missing_part',
        returnNote: 'No charger',
      },
    ]);
  });

  test.each(WRITE_OPERATIONS)(
    'is consistent after $title',
    async ({ prepareArgument, runOperation }) => {
      const argument = await prepareArgument(context);
      const initialTables = dumpDatabase(context);
      await runOperation(context, argument);
      expect(dumpDatabase(context)).not.toEqual(initialTables);
      expect(queryRows(context, 'PRAGMA integrity_check')).toEqual([
        { integrity_check: 'ok' },
      ]);
      expect(queryRows(context, 'PRAGMA foreign_key_check')).toEqual([]);
    },
  );
});

describe.each(FIXTURES.slice(1))('a version $version database', fixture => {
  openFixtureBeforeEach(fixture.version);

  test('keeps its corrections', async () => {
    expect(await getItemByTag('LOST')).toMatchObject({ lostBy: 'Zoë' });
    expect(await getHistory(context, 'LOST')).toMatchObject([
      { type: 'lost', previousValue: 'Zoë' },
      { type: 'check_out', condition: 'damaged' },
      { type: 'condition', value: 'damaged', note: 'Dented' },
      { type: 'found' },
      { type: 'lost' },
      { type: 'loss_undone' },
      { type: 'lost' },
      { type: 'check_out', undoneAt: null },
      { type: 'check_out', undoneAt: '2027-01-07T09:00:00.000Z' },
    ]);
    expect(await getHistory(context, 'HANDED-OVER')).toMatchObject([
      { type: 'due_date', previousValue: '2027-01-14', value: '2027-01-21' },
      { type: 'borrower', previousValue: 'Lba 2', value: 'Lab 2' },
      { type: 'check_out', borrower: 'Lab 2', dueDate: '2027-01-21' },
      { type: 'check_in', borrower: 'Zoë' },
      { type: 'check_out', borrower: 'Zoë' },
    ]);
  });

  test('keeps its rejected scans and input mode', async () => {
    expect(await getCart(context, 'check_out')).toMatchObject({
      inputMode: 'manual',
      rejectedScans: [
        { code: 'UNKNOWN', item: null },
        { item: { assetTag: 'PENDING-2' } },
        { item: { assetTag: 'LENT-2' } },
      ],
    });
  });
});
