import {
  BACKUP_EXTENSION,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_GIGABYTES,
} from '../../config/backup';
import {
  getErrorDefect,
  isDatabaseIntact,
  selectDatabaseByteCount,
} from '../../db/backupChecks';
import {
  replaceBackupSettings,
  replaceLastBackupAt,
  selectLastBackupAt,
} from '../../db/backupProperties';
import { checkpointDatabase, runOnFile } from '../../db/database';
import {
  DATABASE_FILE_NAME,
  resolveStagedFile,
  STAGED_FILE_NAME,
} from '../../db/databaseFiles';
import { AppError, describeRemedy } from '../../domain/AppError';
import { attemptTask } from '../../utils/async';
import { retrySettingsLoad } from '../preferences/settings';
import { getTimestamp, getToday } from '../support/time';

// With any other type, Android's save dialog appends that type's extension.
const BACKUP_MIME_TYPE = 'application/octet-stream';

const EXPORT_REMEDY =
  'Keep your earlier backup, and export the inventory and the history now.';

/** The time of the last backup that was saved, or null. */
export function getLastBackupAt({ database }) {
  return database.runQuery(selectLastBackupAt);
}

/** A backup that a restore would refuse must not replace a good one. */
async function requireRestorableFile(execute) {
  const byteCount = await selectDatabaseByteCount(execute);
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new AppError(
      `Backup exceeds MAX_BACKUP_BYTES: byteCount=${byteCount}`,
      `No backup was saved, because your records are larger than ${MAX_BACKUP_GIGABYTES} GB, the most that LendTag restores. ${EXPORT_REMEDY}`,
    );
  }
  if (!(await isDatabaseIntact(execute))) {
    throw new Error('Integrity check failed: the database is corrupt');
  }
}

/** Holds the database mutex only during the copy. */
async function stageCopy({ database, services, state }, timestamp) {
  await database.runQuery(async execute => {
    await checkpointDatabase(execute);
    await services.databaseFiles.copyFile(DATABASE_FILE_NAME, STAGED_FILE_NAME);
  });
  await runOnFile(services, STAGED_FILE_NAME, async execute => {
    await replaceLastBackupAt(execute, timestamp);
    // Settings that could not be read are defaults, which must not be restored.
    if (state.areSettingsLoaded) {
      await replaceBackupSettings(execute, state.settings);
    }
    await requireRestorableFile(execute);
  });
}

/** Returns the path of the backup in the cache. */
async function writeBackupFile(context, timestamp) {
  const { services } = context;
  try {
    await stageCopy(context, timestamp);
    return await services.databaseFiles.moveToCache(
      STAGED_FILE_NAME,
      `lendtag-backup-${getToday(context)}.${BACKUP_EXTENSION}`,
    );
  } catch (cause) {
    await attemptTask(services.logger, 'resolveStagedFile', () =>
      resolveStagedFile(services),
    );
    if (cause instanceof AppError) {
      throw cause;
    }
    throw new AppError(
      'Backup file write failed',
      getErrorDefect(cause)
        ? `No backup was saved, because the records file on this device is damaged. ${EXPORT_REMEDY}`
        : `The backup couldn't be written, so none was saved. ${describeRemedy(
            cause,
          )}`,
      { cause },
    );
  }
}

/** Returns whether the system confirmed the save. */
async function saveBackupFile({ filePicker, files, logger }, path) {
  try {
    return await filePicker.saveFile({ path, mimeType: BACKUP_MIME_TYPE });
  } catch (cause) {
    throw new AppError(
      'Backup save failed',
      "The backup couldn't be saved there, and any file that it left is incomplete. Back up again and choose another place.",
      { cause },
    );
  } finally {
    await attemptTask(logger, 'deleteFile', () => files.deleteFile(path));
  }
}

/** Returns `{ isSaved }`, which is false if the save dialog is cancelled. */
export function createBackup(context) {
  const { database, services } = context;
  return context.dataMutex.runExclusive(async () => {
    await retrySettingsLoad(context);
    const timestamp = getTimestamp(context);
    const path = await writeBackupFile(context, timestamp);
    const isSaved = await saveBackupFile(services, path);
    if (isSaved) {
      await attemptTask(services.logger, 'replaceLastBackupAt', () =>
        database.runTransaction(execute =>
          replaceLastBackupAt(execute, timestamp),
        ),
      );
    }
    return { isSaved };
  });
}
