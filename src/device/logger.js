export const logger = {
  // React Native sends console output to logcat and to the iOS unified log.
  logError(operationName, error) {
    // eslint-disable-next-line no-console
    console.warn(`${operationName} failed: ${error.message}`);
  },
};
