import { MAX_BACKUP_BYTES } from '../../config/backup';
import { findBackupDefect, getErrorDefect } from '../../db/backupChecks';
import {
  replaceBackupSettings,
  selectBackupSettings,
  selectLastBackupAt,
} from '../../db/backupProperties';
import { migrateDatabase, runOnFile } from '../../db/database';
import {
  DATABASE_FILE_NAME,
  resolveStagedFile,
  STAGED_FILE_NAME,
  syncDatabaseFile,
} from '../../db/databaseFiles';
import {
  replaceNotificationSlots,
  selectNotificationSlots,
} from '../../db/notificationSlots';
import { selectRecordCounts } from '../../db/recordCounts';
import { AppError, describeRemedy } from '../../domain/AppError';
import { createBackupRefusal } from '../../domain/backupRefusals';
import { parseValues, settingsSchema } from '../../domain/schemas';
import { attemptTask } from '../../utils/async';
import { applyBackupSettings } from '../preferences/settings';
import { replaceDatabaseFile } from '../support/databaseReplacement';

/** Returns `{ backupAt, settings }`; both are null in a plain database file. */
async function readProperties(execute) {
  const backupAt = await selectLastBackupAt(execute);
  const settings = await selectBackupSettings(execute);
  try {
    return {
      backupAt: backupAt && new Date(backupAt).toISOString(),
      settings: settings ? parseValues(settingsSchema, settings) : null,
    };
  } catch (cause) {
    throw createBackupRefusal('damaged', cause);
  }
}

async function prepareStagedFile(services, execute, byteCount) {
  const defect = await findBackupDefect(services, execute, byteCount);
  if (defect) {
    throw createBackupRefusal(defect);
  }
  await migrateDatabase(execute, services.logger);
  const { backupAt, settings } = await readProperties(execute);
  await replaceBackupSettings(execute, settings);
  // The slots describe the scheduler at the time of the backup.
  await replaceNotificationSlots(execute, []);
  await syncDatabaseFile(execute);
  return { backupAt, counts: await selectRecordCounts(execute) };
}

/**
 * Has the custodian choose a backup, and stages it, checked and migrated.
 * Returns its `{ backupAt, counts }`, or null if the picker is cancelled.
 */
async function stageBackup(services) {
  try {
    await resolveStagedFile(services);
    const file = await services.filePicker.pickFileCopy({
      maxBytes: MAX_BACKUP_BYTES,
    });
    if (!file) {
      return null;
    }
    if (!file.path) {
      throw createBackupRefusal(file.size === 0 ? 'damaged' : 'size');
    }
    await services.databaseFiles.moveFromCache(file.path, STAGED_FILE_NAME);
    return await runOnFile(services, STAGED_FILE_NAME, execute =>
      prepareStagedFile(services, execute, file.size),
    );
  } catch (cause) {
    if (cause instanceof AppError) {
      throw cause;
    }
    // A SyntaxError comes from a property that is not JSON.
    const defect =
      cause instanceof SyntaxError ? 'damaged' : getErrorDefect(cause);
    throw defect
      ? createBackupRefusal(defect, cause)
      : new AppError(
          'Backup read failed',
          `That file couldn't be read, so nothing was changed. ${describeRemedy(
            cause,
          )}`,
          { cause },
        );
  }
}

/**
 * Stages a backup and asks `confirmRestore({ backup })`. Returns true with the
 * file still staged, or false with none.
 */
export async function prepareRestore(services, confirmRestore) {
  let isConfirmed = false;
  try {
    const backup = await stageBackup(services);
    isConfirmed = Boolean(backup && (await confirmRestore({ backup })));
  } finally {
    if (!isConfirmed) {
      await attemptTask(services.logger, 'resolveStagedFile', () =>
        resolveStagedFile(services),
      );
    }
  }
  return isConfirmed;
}

/**
 * Replaces all records and settings with a backup's, or none of them, once
 * `confirmRestore({ backup, currentCounts })` resolves to true. Returns
 * `{ isRestored }`.
 */
export function restoreBackup(context, confirmRestore) {
  const { database, services } = context;
  return context.dataMutex.runExclusive(async () => {
    let slots;
    const isConfirmed = await prepareRestore(services, async ({ backup }) => {
      slots = await database.runQuery(selectNotificationSlots);
      const currentCounts = await database.runQuery(selectRecordCounts);
      return confirmRestore({ backup, currentCounts });
    });
    if (!isConfirmed) {
      return { isRestored: false };
    }
    await replaceDatabaseFile(context);
    // This device's slots keep a delivered notification from being repeated.
    await attemptTask(services.logger, 'replaceNotificationSlots', () =>
      database.runTransaction(execute =>
        replaceNotificationSlots(execute, slots),
      ),
    );
    // After a failure here, the next launch applies them.
    await attemptTask(services.logger, 'applyBackupSettings', () =>
      applyBackupSettings(context),
    );
    return { isRestored: true };
  });
}

/**
 * Archives the closed, damaged main file. The next start opens the backup that
 * `prepareRestore` staged if `isRestoring`, and otherwise an empty database.
 */
export async function archiveDamagedDatabase(services, { isRestoring }) {
  if (!isRestoring) {
    await resolveStagedFile(services);
  }
  await services.databaseFiles.archiveFile(DATABASE_FILE_NAME);
}
