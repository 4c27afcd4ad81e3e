import { BACKUP_EXTENSION, MAX_BACKUP_GIGABYTES } from '../config/backup';
import { AppError } from './AppError';

const CHOOSE_BACKUP = `Choose the .${BACKUP_EXTENSION} file that "Back up everything" saved.`;
const CHOOSE_ANOTHER = 'Choose another copy of it, or an earlier backup.';

/** `[reason, remedy]` by defect. */
const REFUSALS = {
  size: [
    `This file is larger than ${MAX_BACKUP_GIGABYTES} GB, the most that LendTag restores`,
    CHOOSE_BACKUP,
  ],
  format: ["This file isn't a LendTag backup", CHOOSE_BACKUP],
  foreign: ["This file is another app's database", CHOOSE_BACKUP],
  newer: [
    'This backup was saved by a newer version of LendTag',
    'Update the app, then restore it.',
  ],
  altered: ['This backup was altered outside LendTag', CHOOSE_ANOTHER],
  damaged: ['This backup is incomplete or damaged', CHOOSE_ANOTHER],
};

export function createBackupRefusal(defect, cause) {
  const [reason, remedy] = REFUSALS[defect];
  return new AppError(
    `Backup refused: defect=${defect}`,
    `${reason}, so nothing was changed. ${remedy}`,
    { cause },
  );
}
