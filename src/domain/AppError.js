import { TimeoutError } from '../utils/timeouts';

// SQLite's and the file system's texts.
const STORAGE_ERROR_PATTERN =
  /disk is full|disk I\/O|SQLITE_(FULL|IOERR)|ENOSPC|no space left|(out of|enough) space/i;

/**
 * An expected failure. `message` is logged, so it holds only ids and counts;
 * `userMessage` is shown to the custodian and never logged. `cause` is the
 * error that this one explains. `details` is serializable data for the screen:
 * `field` names a form field, and `itemIds` lists the items in a conflict.
 */
export class AppError extends Error {
  constructor(message, userMessage, { cause, ...details } = {}) {
    super(message);
    this.name = 'AppError';
    this.userMessage = userMessage;
    this.cause = cause;
    this.details = details;
  }
}

function isStorageError(error) {
  return STORAGE_ERROR_PATTERN.test(error.message);
}

/** The sentence that tells the custodian what to do about an unexpected `error`. */
export function describeRemedy(error) {
  return isStorageError(error)
    ? "Check the device's free storage and try again."
    : 'Try again, and if it keeps happening, close and reopen LendTag.';
}

function describeFailure(error) {
  if (isStorageError(error)) {
    return "That couldn't be saved, so nothing was changed.";
  }
  return error instanceof TimeoutError
    ? "The device didn't answer in time."
    : 'Something went wrong.';
}

export function getUserMessage(error) {
  return (
    error.userMessage ?? `${describeFailure(error)} ${describeRemedy(error)}`
  );
}
