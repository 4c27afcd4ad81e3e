import { AsyncLocalStorage } from 'async_hooks';
import { deleteAllData } from '../../../src/api/data/dataDeletion';
import {
  exportHistory,
  exportInventory,
} from '../../../src/api/data/dataExports';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { shareSheetPdf } from '../../../src/api/sheets/sheetExports';
import { restoreBytes, saveBackup } from '../../support/backups';
import {
  createPopulatedContext,
  getSheetId,
} from '../support/populatedDatabase';
import { WRITE_OPERATIONS } from '../support/writeOperations';

// The first two are synchronous, and the third is the database itself.
const EXEMPT_SERVICE_NAMES = ['clock', 'logger', 'databaseFile'];

/**
 * Returns a list that gains the name of each service member that a task calls
 * while it holds the database. Calls by concurrent tasks are not listed.
 */
function recordBlockingCalls({ database, services }) {
  const callNames = [];
  const taskStorage = new AsyncLocalStorage();
  for (const methodName of ['runQuery', 'runTransaction']) {
    const runTask = database[methodName];
    database[methodName] = task =>
      runTask(execute => taskStorage.run(methodName, task, execute));
  }
  for (const [serviceName, service] of Object.entries(services)) {
    for (const [memberName, member] of Object.entries(service)) {
      if (
        typeof member === 'function' &&
        !EXEMPT_SERVICE_NAMES.includes(serviceName)
      ) {
        service[memberName] = (...parameters) => {
          if (taskStorage.getStore()) {
            callNames.push(
              `${taskStorage.getStore()}: ${serviceName}.${memberName}`,
            );
          }
          return member(...parameters);
        };
      }
    }
  }
  return callNames;
}

test('a device call inside a transaction is detected, and one beside it is not', async () => {
  const context = await createPopulatedContext();
  const { files, permissions } = context.services;
  const callNames = recordBlockingCalls(context);

  await Promise.all([
    context.database.runTransaction(async execute => {
      await execute('SELECT 1');
      await files.writeFile('SH-0001.json', '{}');
    }),
    permissions
      .getStatus('camera')
      .then(() => permissions.getStatus('location')),
  ]);

  expect(callNames).toEqual(['runTransaction: files.writeFile']);
});

test.each(WRITE_OPERATIONS)(
  '$title makes no device call while it holds the database',
  async ({ prepareArgument, runOperation }) => {
    const context = await createPopulatedContext();
    const argument = await prepareArgument(context);
    const callNames = recordBlockingCalls(context);
    await runOperation(context, argument);
    expect(callNames).toEqual([]);
  },
);

test('operations on files and reminders make no device call in a transaction, and one in a query', async () => {
  const context = await createPopulatedContext();
  const callNames = recordBlockingCalls(context);

  await reconcileReminders(context);
  await exportInventory(context, 'csv');
  await exportHistory(context);
  await shareSheetPdf(context, getSheetId(context, 'approved'));
  await restoreBytes(context, await saveBackup(context));
  await deleteAllData(context);

  expect(callNames).toEqual(['runQuery: databaseFiles.copyFile']);
});
