import { STAGED_FILE_NAME } from '../../db/databaseFiles';
import { AppError } from '../../domain/AppError';
import { attemptTask } from '../../utils/async';
import { reconcileReminders } from '../loans/reminders';
import { resetSettings } from '../preferences/settings';
import { replaceDatabaseFile } from '../support/databaseReplacement';

/** Runs every step even if one fails. Returns the names of those that did. */
async function deleteDeviceData(context) {
  const { databaseFiles, files, logger } = context.services;
  const results = {
    settings: await attemptTask(logger, 'resetSettings', () =>
      resetSettings(context),
    ),
    cache: await attemptTask(logger, 'clearCache', () => files.clearCache()),
    archives: await attemptTask(logger, 'deleteArchives', () =>
      databaseFiles.deleteArchives(),
    ),
    notifications: await reconcileReminders(context),
  };
  return Object.keys(results).filter(step => !results[step]);
}

/** Returns the app to a fresh install: rows, settings, notifications and files. */
export async function deleteAllData(context) {
  // A queued deletion would follow a backup that failed or was cancelled, and
  // delete an export before the app that receives it has read it.
  if (context.dataMutex.isLocked()) {
    throw new AppError(
      'Data deletion refused: dataMutex is locked',
      'A backup, export or import is still running, so nothing was deleted. Try again when it has finished.',
    );
  }
  await context.dataMutex.runExclusive(async () => {
    await context.services.databaseFiles.deleteFile(STAGED_FILE_NAME);
    await replaceDatabaseFile(context);
    const failedSteps = await deleteDeviceData(context);
    if (failedSteps.length > 0) {
      throw new AppError(
        `Data deletion is incomplete: failedSteps=${failedSteps}`,
        'Your records were deleted, but some settings, files or reminders remain. Delete all data again to remove them.',
      );
    }
  });
}
