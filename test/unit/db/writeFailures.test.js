import { reconcileReminders } from '../../../src/api/loans/reminders';
import { updateSettings } from '../../../src/api/preferences/settings';
import { OPERATIONS } from '../../../src/store/operations';
import { attemptTask } from '../../../src/utils/async';
import { queryRows } from '../../support/operations';
import { assertEqual } from '../support/assertEqual';
import { createPopulatedContext } from '../support/populatedDatabase';
import { dumpDatabase } from '../support/queries';
import { WRITE_OPERATIONS } from '../support/writeOperations';

const OPERATIONS_WITHOUT_TRANSACTION = [
  // These replace or copy the file; see fileOperationFailures.test.js.
  'createBackup',
  'restoreBackup',
  'deleteAllData',
  // These write no record.
  'getCart',
  'getRejectedScans',
  'getItemCounts',
  'listUndoableItems',
  'lookUpCode',
  'pickInventoryFile',
  'previewImport',
  'dismissImportSummary',
  'exportInventory',
  'exportHistory',
  'deleteOldExports',
  'shareReminder',
  'shareSheetPdf',
  'updateSettings',
  'retrySettingsLoad',
  'playHaptic',
  'ensurePermission',
  'openSystemSettings',
  'readSignature',
];

async function prepareCall({ name, prepareArgument, runOperation }) {
  const context = await createPopulatedContext();
  const argument = await prepareArgument(context);
  return {
    context,
    initialTables: dumpDatabase(context),
    async runOperation() {
      const result = await runOperation(context, argument);
      if (name === 'createRequest') {
        // It reports the failure of its second transaction in its result.
        expect(result.isExported).toBe(true);
      }
    },
  };
}

/**
 * Fails the statement at `failureIndex`. `committedTables` is the database
 * before the operation or, for an operation with a second step such as marking
 * a new request as exported, after the transaction that it had committed.
 */
async function runWithFailure(
  { context, runOperation },
  { failureIndex, isRolledBackByEngine },
) {
  const { databaseFile } = context.services;
  const result = { committedTables: dumpDatabase(context), failedSql: null };
  const statements = [];
  databaseFile.beforeExecute = sql => {
    if (statements.at(-1) === 'COMMIT') {
      result.committedTables = dumpDatabase(context);
    }
    if (statements.length === failureIndex) {
      databaseFile.beforeExecute = null;
      result.failedSql = sql;
      const isInTransaction = statements
        .slice(statements.lastIndexOf('COMMIT') + 1)
        .some(statement => statement.startsWith('BEGIN'));
      if (isRolledBackByEngine && isInTransaction) {
        databaseFile.query('ROLLBACK');
      }
      throw new Error('database or disk is full');
    }
    statements.push(sql);
  };
  const hasSucceeded = await attemptTask(
    context.services.logger,
    'runOperation',
    () => runOperation(context),
  );
  databaseFile.beforeExecute = null;
  return {
    ...result,
    hasSucceeded,
    hasCommitted: statements.includes('COMMIT'),
  };
}

test('every operation is either failed below or listed as having no transaction', () => {
  const names = new Set(WRITE_OPERATIONS.map(({ name }) => name));
  expect([...names, ...OPERATIONS_WITHOUT_TRANSACTION].sort()).toEqual(
    Object.keys(OPERATIONS).sort(),
  );
});

test('the populated database has a row in every table', async () => {
  const tables = dumpDatabase(await createPopulatedContext());
  expect(Object.keys(tables).filter(name => !tables[name][0])).toEqual([]);
});

// On a full disk, SQLite may end the transaction itself.
describe.each([
  ['the transaction open', false],
  ['the transaction ended', true],
])(
  'a failure at each statement in turn, leaving %s',
  (_, isRolledBackByEngine) => {
    test.each(WRITE_OPERATIONS)(
      '$title is reported and changes nothing',
      async operation => {
        let call = await prepareCall(operation);
        for (let failureIndex = 0; ; failureIndex += 1) {
          const { committedTables, failedSql, hasCommitted, hasSucceeded } =
            await runWithFailure(call, {
              failureIndex,
              isRolledBackByEngine,
            });
          if (!failedSql) {
            expect(hasSucceeded).toBe(true);
            expect(dumpDatabase(call.context)).not.toEqual(call.initialTables);
            return;
          }
          expect({ failedSql, hasSucceeded }).toEqual({
            failedSql,
            hasSucceeded: false,
          });
          assertEqual(dumpDatabase(call.context), committedTables);
          if (hasCommitted) {
            expect(operation.name).toBe('createRequest');
            call = await prepareCall(operation);
          }
        }
      },
    );
  },
);

test('a reconcile that fails at any statement says so, and the next one repairs it', async () => {
  const outcomes = [];
  let failedSql;
  do {
    const context = await createPopulatedContext();
    await updateSettings(context, { reminderHour: 18 });
    ({ failedSql } = await runWithFailure(
      { context, runOperation: () => reconcileReminders(context) },
      { failureIndex: outcomes.length },
    ));
    expect(context.state.haveRemindersFailed).toBe(failedSql !== null);
    expect(await reconcileReminders(context)).toBe(true);
    outcomes.push([
      queryRows(
        context,
        `SELECT asset_tag, notification_id, fire_at FROM reminders
          JOIN items ON items.id = item_id ORDER BY asset_tag`,
      ),
      context.services.notifications.listScheduled(),
    ]);
  } while (failedSql);
  expect(outcomes.length).toBeGreaterThan(1);
  outcomes.forEach(outcome => assertEqual(outcome, outcomes.at(-1)));
});
