import { createContext } from '../../../src/api/context';
import { createBackup } from '../../../src/api/data/backups';
import { deleteAllData } from '../../../src/api/data/dataDeletion';
import { STAGED_FILE_NAME } from '../../../src/db/databaseFiles';
import { createPopulatedBackup, restoreBytes } from '../../support/backups';
import {
  createSeededContext,
  createTestContext,
} from '../../support/operations';
import { dumpDatabase } from '../support/queries';

/** `properties` holds the date of the last backup and the scheduler's record. */
function readRecords(context) {
  return { ...dumpDatabase(context), properties: null };
}

test.each(
  Object.entries({
    createBackup: () => ({ runOperation: createBackup }),
    deleteAllData: async () => ({
      runOperation: deleteAllData,
      finalRecords: readRecords(await createTestContext()),
    }),
    async restoreBackup() {
      const { source, bytes } = await createPopulatedBackup();
      return {
        runOperation: context => restoreBytes(context, bytes),
        finalRecords: readRecords(source),
      };
    },
  }),
)(
  '%s, failed at each statement in turn, is complete or not begun at the next launch',
  async (_, prepareOperation) => {
    const { runOperation, finalRecords } = await prepareOperation();
    let failureIndex = 0;
    let statementCount;
    do {
      const context = await createSeededContext(['A']);
      const { databaseFile } = context.services;
      const initialRecords = readRecords(context);
      statementCount = 0;
      failureIndex += 1;
      databaseFile.beforeExecute = () => {
        statementCount += 1;
        if (statementCount === failureIndex) {
          throw new Error('database or disk is full');
        }
      };
      const error = await runOperation(context).then(
        () => null,
        reason => reason,
      );
      databaseFile.beforeExecute = null;
      const isComplete =
        !error || /may or may not|records were deleted/.test(error.userMessage);
      expect(readRecords(await createContext(context.services))).toEqual(
        (isComplete && finalRecords) || initialRecords,
      );
      expect(databaseFile.listFileNames()).not.toContain(STAGED_FILE_NAME);
    } while (statementCount >= failureIndex);
    expect(failureIndex).toBeGreaterThan(1);
  },
);
