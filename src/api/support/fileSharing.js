import { AppError } from '../../domain/AppError';

/** Runs `task`, which writes a file, and explains its failure to the custodian. */
export async function runFileWrite(task) {
  try {
    return await task();
  } catch (error) {
    throw new AppError(
      `File write failed: ${error.message}`,
      "The file couldn't be written, so nothing was shared or changed. Free some storage and try again.",
    );
  }
}

/** Resolves to `{ isCancelled }`, which only iOS can report as true. */
export async function shareFiles({ services }, paths, mimeType, subject) {
  try {
    return await services.share.shareFiles({ paths, mimeType, subject });
  } catch (error) {
    throw new AppError(
      `Share failed: ${error.message}`,
      "The share sheet couldn't open, so nothing was exported. Try again.",
    );
  }
}
