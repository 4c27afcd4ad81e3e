export function createFakeLogger() {
  const entries = [];
  return {
    entries,
    logError(operationName, error) {
      entries.push({ operationName, error });
    },
  };
}
