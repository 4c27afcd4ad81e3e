/**
 * An expected failure. `message` is for programmers and `userMessage` is shown
 * to the custodian. `details` is serializable data for the screen: `field`
 * names a form field, and `itemIds` lists the items that caused a conflict.
 */
export class AppError extends Error {
  constructor(message, userMessage, details = {}) {
    super(message);
    this.name = 'AppError';
    this.userMessage = userMessage;
    this.details = details;
  }
}

/** Any error other than an AppError comes from storage and was rolled back. */
export function getUserMessage(error) {
  return (
    error.userMessage ??
    "That couldn't be saved, so nothing was changed. Check the phone's free storage and try again."
  );
}
