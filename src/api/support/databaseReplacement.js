import { AppError } from '../../domain/AppError';

/** Replaces every record with the staged file's, or with none. */
export async function replaceDatabaseFile(context) {
  try {
    await context.database.replaceFile();
  } catch (cause) {
    throw new AppError(
      'Database file replacement failed',
      'That may or may not have been completed. Close and reopen LendTag, then check your records.',
      { cause },
    );
  }
  context.updateState({ importSummary: null });
}
