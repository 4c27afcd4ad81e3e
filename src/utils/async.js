/** Lets pending input and rendering run between chunks of a long task. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Awaits `task` and returns whether it succeeded. Its error goes to `logger`. */
export async function attemptTask(logger, operationName, task) {
  try {
    await task();
    return true;
  } catch (error) {
    logger.logError(operationName, error);
    return false;
  }
}
