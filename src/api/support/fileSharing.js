import { AppError, describeRemedy } from '../../domain/AppError';

/** Runs `task`, which writes a file, and explains its failure to the custodian. */
export async function runFileWrite(task) {
  try {
    return await task();
  } catch (cause) {
    const remedy = describeRemedy(cause);
    throw new AppError(
      'File write failed',
      `The file couldn't be written, so nothing was shared or changed. ${remedy}`,
      { cause },
    );
  }
}

/** Resolves to `{ isCancelled }`, which only iOS can report as true. */
export async function shareFiles({ services }, paths, mimeType, subject) {
  try {
    return await services.share.shareFiles({ paths, mimeType, subject });
  } catch (cause) {
    throw new AppError(
      `Share failed: fileCount=${paths.length}`,
      "The share sheet couldn't open, so nothing was exported. Try again.",
      { cause },
    );
  }
}
