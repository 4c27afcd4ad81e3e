import { restoreBackup } from '../../src/api/data/backupRestore';
import { createBackup } from '../../src/api/data/backups';
import { reconcileReminders } from '../../src/api/loans/reminders';
import { updateSettings } from '../../src/api/preferences/settings';
import { createPopulatedContext } from '../unit/support/populatedDatabase';

export const BACKUP_SETTINGS = {
  defaultLoanDays: 21,
  reminderHour: 18,
  haptics: false,
};

/** Backs `context` up and returns the bytes of the saved file. */
export async function saveBackup(context) {
  await createBackup(context);
  return Buffer.from(context.services.filePicker.savedFiles.pop().content);
}

/** A `source` context with every kind of record, and its backup's `bytes`. */
export async function createPopulatedBackup(options) {
  const source = await createPopulatedContext(options);
  await updateSettings(source, BACKUP_SETTINGS);
  await reconcileReminders(source);
  return { source, bytes: await saveBackup(source) };
}

/** Makes the file picker choose `content`. */
export function selectBackupFile({ services }, content, size) {
  services.filePicker.nextFile = { name: 'backup.lendtag', content, size };
}

export function restoreBytes(context, bytes) {
  selectBackupFile(context, bytes);
  return restoreBackup(context, () => true);
}
