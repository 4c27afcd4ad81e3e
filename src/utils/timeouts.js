export class TimeoutError extends Error {
  name = 'TimeoutError';
}

/** Settles as `promise` does, or rejects after `timeoutMs` of running time. */
export function applyTimeout(clock, promise, callName, timeoutMs) {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.scheduleTimeout(timeoutMs, () =>
      reject(
        new TimeoutError(
          `Device call timed out: call=${callName} timeoutMs=${timeoutMs}`,
        ),
      ),
    );
    promise.then(resolve, reject).then(cancelTimeout);
  });
}
