import { readdirSync } from 'fs';
import path from 'path';
import { addRemainingLoans } from '../../../src/api/carts/cartAdditions';
import { getCart, getRemainingLoans } from '../../../src/api/carts/carts';
import { createContext, getDatabaseErrorType } from '../../../src/api/context';
import { getLastBackupAt } from '../../../src/api/data/backups';
import { deleteAllData } from '../../../src/api/data/dataDeletion';
import {
  exportHistory,
  exportInventory,
} from '../../../src/api/data/dataExports';
import { importItems } from '../../../src/api/data/inventoryImport';
import { getItemCounts, listItems } from '../../../src/api/items/itemLists';
import { getItem } from '../../../src/api/items/items';
import { checkInItems } from '../../../src/api/carts/cartCommits';
import { getBorrowerHints } from '../../../src/api/loans/borrowers';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { shareReminder } from '../../../src/api/loans/reminderSharing';
import { undoCommit } from '../../../src/api/loans/undo';
import { lookUpCode } from '../../../src/api/items/scanning';
import { updateSettings } from '../../../src/api/preferences/settings';
import {
  getSheet,
  getSheetCounts,
  listSheets,
} from '../../../src/api/sheets/sheetLists';
import { DATABASE_FILE_NAME } from '../../../src/db/databaseFiles';
import * as ids from '../../../src/utils/ids';
import { createFakeDatabaseFile } from '../../fakes/database';
import { bindAsAndroid, bindAsIos } from '../../fakes/parameterBinding';
import { restoreBytes, saveBackup } from '../../support/backups';
import {
  createTags,
  createTestContext,
  getItemId,
  queryRows,
} from '../../support/operations';
import { shiftDate } from '../model/reminderModel';
import { assertEqual } from '../support/assertEqual';
import { takeSharedFiles } from '../support/files';
import { readFixture } from '../support/fixtures';
import {
  createPopulatedContext,
  DAMAGED_ITEM,
} from '../support/populatedDatabase';
import { dumpDatabase, getHistory, readAllPages } from '../support/queries';
import { waitUntilIdle } from '../support/runtimeDriver';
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
    ...['DAMAGED', 'HANDED-OVER', 'LOST'].map(tag => getHistory(context, tag)),
    lookUpCode(context, DAMAGED_ITEM.serial),
    getCart(context, 'check_in'),
    getCart(context, 'check_out'),
    getBorrowerHints(context, ''),
    getBorrowerHints(context, 'zoë'),
    shareReminder(context, 'zoë'),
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
  const renamedItems = items.map(item => ({ ...item, name: `${item.name} 2` }));
  return [
    await importItems(context, { items, duplicatePolicy: 'skip' }),
    await importItems(context, {
      items: renamedItems,
      duplicatePolicy: 'update',
    }),
    await reconcileReminders(context),
    await addRemainingLoans(context, { borrower: 'Class 7' }),
    await undoCommit(context, await checkInItems(context)),
    await readItemLists(context, ['lap-10']),
  ];
}

async function restoreAfterDeletion(context) {
  const bytes = await saveBackup(context);
  await deleteAllData(context);
  return [
    dumpDatabase(context),
    await restoreBytes(context, bytes),
    await getLastBackupAt(context),
  ];
}

async function changeReminderHour(context) {
  await updateSettings(context, { reminderHour: 18 });
  return reconcileReminders(context);
}

const SCENARIOS = [
  ...WRITE_OPERATIONS.map(({ title, prepareArgument, runOperation }) => [
    title,
    async context => runOperation(context, await prepareArgument(context)),
  ]),
  ['a new reminder hour', changeReminderHour],
  ['backup, Delete all data and restore', restoreAfterDeletion],
  ['a version 1 file', context => restoreBytes(context, readFixture(1))],
  [
    'a truncated backup',
    context =>
      restoreBytes(context, readFixture(1).slice(0, 50000)).catch(
        error => error.userMessage,
      ),
  ],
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
    tables: {
      ...dumpDatabase(context),
      // The query planner decides the order in which these rows are inserted.
      reminders: queryRows(context, 'SELECT * FROM reminders ORDER BY item_id'),
    },
    notifications: context.services.notifications.listScheduled(),
    files: takeSharedFiles(context),
    texts: context.services.share.sharedTexts,
    failedTasks: context.services.logger.entries.map(
      entry => entry.operationName,
    ),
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
    const result = await runScenario(context);
    await waitUntilIdle();
    outcomes[name] = readOutcome(context, result);
    // The legacy engine has a fixed heap.
    await context.services.databaseFiles.deleteFile(DATABASE_FILE_NAME);
  }
  return outcomes;
}

function spyOnDatabaseFunctions() {
  const fileNames = readdirSync(DB_DIRECTORY).filter(name =>
    name.endsWith('.js'),
  );
  return fileNames.flatMap(fileName => {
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

describe('every function of src/db gives the same results', () => {
  let expected;
  beforeAll(async () => {
    expected = await runScenarios({});
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [
      "on SQLite 3.8.7 with Android's parameter types",
      { ...LEGACY_ENGINE, bindParameters: bindAsAndroid },
    ],
    ["with iOS's parameter types", { bindParameters: bindAsIos }],
  ])('%s', async (_, engineOptions) => {
    const spies = spyOnDatabaseFunctions();
    const actual = await runScenarios(engineOptions);
    for (const name of Object.keys(expected)) {
      assertEqual({ [name]: actual[name] }, { [name]: expected[name] });
    }
    const uncalledSpies = spies.filter(spy => spy.mock.calls.length === 0);
    expect(spies).not.toHaveLength(0);
    expect(uncalledSpies.map(spy => spy.getMockName())).toEqual([]);
  });
});
