import { deleteAllRows } from '../../db/allTables';
import { AppError } from '../../domain/AppError';
import { attemptTask } from '../../utils/async';
import { reconcileReminders } from '../loans/reminders';
import { resetSettings } from '../preferences/settings';

/** Returns the app to a fresh install: rows, settings, notifications and files. */
export async function deleteAllData(context) {
  const { database, services } = context;
  await database.runTransaction(deleteAllRows);
  const results = {
    settings: await attemptTask(services.logger, 'resetSettings', () =>
      resetSettings(context),
    ),
    cache: await attemptTask(services.logger, 'clearCache', () =>
      services.files.clearCache(),
    ),
    archives: await attemptTask(services.logger, 'deleteDatabaseArchives', () =>
      services.deleteDatabaseArchives(),
    ),
    notifications: await reconcileReminders(context),
  };
  const failedSteps = Object.keys(results).filter(step => !results[step]);
  if (failedSteps.length > 0) {
    throw new AppError(
      `Data deletion is incomplete: failedSteps=${failedSteps}`,
      'Your records were deleted, but some settings, files or reminders remain. Delete all data again to remove them.',
    );
  }
}
