import { readdirSync } from 'fs';
import path from 'path';
import { addRemainingLoans } from '../../../src/api/carts/cartAdditions';
import {
  getCartDetails,
  getCartRows,
  getRecentBorrowers,
  getRemainingLoans,
} from '../../../src/api/carts/carts';
import { createContext, getDatabaseErrorType } from '../../../src/api/context';
import {
  exportHistory,
  exportInventory,
} from '../../../src/api/data/dataExports';
import { importItems } from '../../../src/api/data/inventoryImport';
import { getItemCounts, listItems } from '../../../src/api/items/itemLists';
import { getItem } from '../../../src/api/items/items';
import { checkInItems } from '../../../src/api/carts/cartCommits';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { lookUpCode } from '../../../src/api/items/scanning';
import {
  getSheet,
  getSheetCounts,
  listSheets,
} from '../../../src/api/sheets/sheetLists';
import * as ids from '../../../src/utils/ids';
import { createFakeDatabaseFile } from '../../fakes/database';
import {
  createTags,
  createTestContext,
  getItemId,
  queryRows,
} from '../../support/operations';
import { shiftDate } from '../model/reminderModel';
import { assertEqual } from '../support/assertEqual';
import { takeSharedFiles } from '../support/files';
import {
  createPopulatedContext,
  DAMAGED_ITEM,
} from '../support/populatedDatabase';
import { dumpDatabase, getHistory, readAllPages } from '../support/queries';
import { WRITE_OPERATIONS } from '../support/writeOperations';

const DB_DIRECTORY = path.join(__dirname, '../../../src/db');
const LEGACY_ENGINE = { loadEngine: async () => require('sql.js-legacy') };
const FILTERS = ['all', 'available', 'checked_out', 'overdue', 'retired'];

function readItemLists(context, searches) {
  return Promise.all(
    FILTERS.flatMap(filter =>
      searches.map(search =>
        readAllPages(context, listItems, { filter, search }),
      ),
    ),
  );
}

async function runEveryRead(context) {
  const sheets = await readAllPages(context, listSheets);
  await exportInventory(context, 'csv');
  await exportHistory(context);
  return Promise.all([
    sheets,
    ...sheets.map(sheet => getSheet(context, sheet.id)),
    getSheetCounts(context),
    readItemLists(context, ['', 'zoe', 'munchen 王', 'dell lattitude']),
    getItemCounts(context),
    getItem(context, getItemId(context, 'LENT-1')),
    getHistory(context, 'DAMAGED'),
    lookUpCode(context, DAMAGED_ITEM.serial),
    getCartRows(context, 'check_in'),
    getCartDetails(context, 'check_out'),
    getRecentBorrowers(context, ''),
    getRecentBorrowers(context, 'zo'),
    getRemainingLoans(context),
  ]);
}

/** Enough rows to fill statements to the limits on variables and VALUES rows. */
async function runLargeWrites(context) {
  const items = createTags(1100).map((assetTag, index) => ({
    assetTag,
    name: assetTag.replace(/\d/g, digit => 'abcdefghij'[digit]),
    status: 'checked_out',
    loan: {
      borrower: 'Class 7',
      dueDate: shiftDate('2026-12-01', index % 600),
      checkedOutAt: '2026-12-01T08:00:00.000Z',
    },
  }));
  return [
    await importItems(context, { items, duplicatePolicy: 'skip' }),
    await importItems(context, { items, duplicatePolicy: 'update' }),
    await reconcileReminders(context),
    await addRemainingLoans(context, 'Class 7'),
    await checkInItems(context),
    await readItemLists(context, ['lap-10']),
  ];
}

const SCENARIOS = [
  ...WRITE_OPERATIONS,
  ['every read', runEveryRead],
  ['large writes and later pages', runLargeWrites],
  [
    'a newer database',
    context => {
      queryRows(context, 'PRAGMA user_version = 999');
      return createContext(context.services).catch(getDatabaseErrorType);
    },
  ],
];

function readOutcome(context, result) {
  return {
    result,
    tables: dumpDatabase(context),
    notifications: context.services.notifications.listScheduled(),
    files: takeSharedFiles(context),
  };
}

/** Populates a database, then runs each scenario on its own copy. */
async function runScenarios(engineOptions) {
  let idCount = 0;
  jest.spyOn(ids, 'createId').mockImplementation(() => `id-${(idCount += 1)}`);
  const databaseFile = createFakeDatabaseFile(engineOptions);
  const outcomes = {
    population: readOutcome(await createPopulatedContext({ databaseFile })),
  };
  const bytes = databaseFile.exportBytes();
  for (const [name, runScenario] of SCENARIOS) {
    const context = await createTestContext({
      databaseFile: createFakeDatabaseFile({
        ...engineOptions,
        bytes: bytes.slice(),
      }),
    });
    outcomes[name] = readOutcome(context, await runScenario(context));
  }
  return outcomes;
}

function spyOnDatabaseFunctions() {
  return readdirSync(DB_DIRECTORY).flatMap(fileName => {
    const exported = require(path.join(DB_DIRECTORY, fileName));
    return Object.keys(exported)
      .filter(name => typeof exported[name] === 'function')
      .map(name => jest.spyOn(exported, name).mockName(`${fileName}: ${name}`));
  });
}

test('the legacy engine is SQLite 3.8.7', async () => {
  const context = await createTestContext({
    databaseFile: createFakeDatabaseFile(LEGACY_ENGINE),
  });
  expect(
    queryRows(context, 'SELECT sqlite_version() AS version')[0].version,
  ).toMatch(/^3\.8\.7/);
});

test('every function of src/db gives the same results on SQLite 3.8.7', async () => {
  const expected = await runScenarios({});
  const spies = spyOnDatabaseFunctions();
  const actual = await runScenarios(LEGACY_ENGINE);
  for (const name of Object.keys(expected)) {
    assertEqual({ [name]: actual[name] }, { [name]: expected[name] });
  }
  const uncalledSpies = spies.filter(spy => spy.mock.calls.length === 0);
  expect(spies).not.toHaveLength(0);
  expect(uncalledSpies.map(spy => spy.getMockName())).toEqual([]);
});
