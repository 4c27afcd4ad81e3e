import { formatLogEntry } from '../utils/errorLog';

export const logger = {
  // React Native sends every console level to logcat and the iOS unified log,
  // in release builds too, but iOS stores only this one on disk.
  logError(operationName, error) {
    // eslint-disable-next-line no-console
    console.error(formatLogEntry(operationName, error));
  },
};
