import { attemptTask } from '../../../src/utils/async';
import { assertEqual } from '../support/assertEqual';
import { createPopulatedContext } from '../support/populatedDatabase';
import { dumpDatabase } from '../support/queries';
import { WRITE_OPERATIONS } from '../support/writeOperations';

/**
 * Fails the statement at `failureIndex`. `committedTables` is the database
 * before the operation or, for an operation with a second step such as marking
 * a new request as exported, after the transaction that it had committed.
 */
async function runWithFailure(
  context,
  runOperation,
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

// On a full disk, SQLite may end the transaction itself.
describe.each([
  ['the transaction open', false],
  ['the transaction ended', true],
])(
  'a failure at each statement in turn, leaving %s',
  (_, isRolledBackByEngine) => {
    test.each(WRITE_OPERATIONS)(
      '%s is reported and changes nothing',
      async (name, runOperation) => {
        let context = await createPopulatedContext();
        let initialTables = dumpDatabase(context);
        for (let failureIndex = 0; ; failureIndex += 1) {
          const { committedTables, failedSql, hasCommitted, hasSucceeded } =
            await runWithFailure(context, runOperation, {
              failureIndex,
              isRolledBackByEngine,
            });
          if (!failedSql) {
            expect(hasSucceeded).toBe(true);
            expect(dumpDatabase(context)).not.toEqual(initialTables);
            return;
          }
          expect({ failedSql, hasSucceeded }).toEqual({
            failedSql,
            hasSucceeded: false,
          });
          assertEqual(dumpDatabase(context), committedTables);
          if (hasCommitted) {
            expect(['createRequest', 'deleteAllData']).toContain(name);
            context = await createPopulatedContext();
            initialTables = dumpDatabase(context);
          }
        }
      },
    );
  },
);
