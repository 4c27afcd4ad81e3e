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
