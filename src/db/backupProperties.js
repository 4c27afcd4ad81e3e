import { replaceProperty, selectProperty } from './properties';

// In a backup file, this is the time of that backup.
const LAST_BACKUP_PROPERTY = 'lastBackupAt';

// Present in a backup file, and after a restore until settings storage has them.
const SETTINGS_PROPERTY = 'backupSettings';

export function selectLastBackupAt(execute) {
  return selectProperty(execute, LAST_BACKUP_PROPERTY);
}

export function replaceLastBackupAt(execute, timestamp) {
  return replaceProperty(execute, LAST_BACKUP_PROPERTY, timestamp);
}

export function selectBackupSettings(execute) {
  return selectProperty(execute, SETTINGS_PROPERTY);
}

export function replaceBackupSettings(execute, settings) {
  return replaceProperty(execute, SETTINGS_PROPERTY, settings);
}

export function deleteBackupSettings(execute) {
  return replaceBackupSettings(execute, null);
}
