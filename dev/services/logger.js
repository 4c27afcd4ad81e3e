export const logger = {
  logError: (operationName, error) => console.warn(operationName, error),
};
