import { formatLogEntry } from '../../src/utils/errorLog';

// A warning, because the browser tests fail on any console error.
export const logger = {
  logError: (operationName, error) =>
    console.warn(formatLogEntry(operationName, error)),
};
