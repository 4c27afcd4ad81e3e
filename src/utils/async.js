/** Lets pending input and rendering run between chunks of a long task. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Awaits `task` and returns whether it succeeded, discarding its error. */
export async function attemptTask(task) {
  try {
    await task();
    return true;
  } catch {
    return false;
  }
}
