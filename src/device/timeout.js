const TICK_INTERVAL_MS = 1000;

export class TimeoutError extends Error {}

/**
 * Settles as `promise` does, or rejects with a TimeoutError after `timeoutMs`
 * of running time. Ticks are counted because one long timer would expire while
 * the app is suspended, and fire on resume ahead of the native result.
 */
export function applyTimeout(promise, timeoutMs, operation) {
  let intervalId;
  const expiry = new Promise((resolve, reject) => {
    let elapsedMs = 0;
    intervalId = setInterval(() => {
      elapsedMs += TICK_INTERVAL_MS;
      if (elapsedMs >= timeoutMs) {
        reject(
          new TimeoutError(
            `Native call timed out: operation=${operation} timeoutMs=${timeoutMs}`,
          ),
        );
      }
    }, TICK_INTERVAL_MS);
  });
  return Promise.race([promise, expiry]).finally(() =>
    clearInterval(intervalId),
  );
}

/**
 * Calls back after `durationMs` of running time, and returns a cancel function.
 * Ticks are counted because one long timer would expire while the app is
 * suspended, and fire on resume ahead of the native result.
 */
export function scheduleTimeout(durationMs, callback) {
  let elapsedMs = 0;
  const intervalId = setInterval(() => {
    elapsedMs += TICK_INTERVAL_MS;
    if (elapsedMs >= durationMs) {
      clearInterval(intervalId);
      callback();
    }
  }, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
