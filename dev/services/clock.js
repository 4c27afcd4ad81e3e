import { createPersistentStore } from '../utils/valueStore';

// setTimeout overflows at 24.8 days and pauses while the computer sleeps.
const MAX_TIMEOUT_MS = 60000;
const GRACE_PERIOD_MS = 1000;

/** The system time plus a persistent offset: it keeps running once moved. */
export function createClock() {
  const offsetStore = createPersistentStore('clockOffsetMs', 0);
  const timers = new Set();
  let timeoutId;
  let timeoutTime = Infinity;

  const getTime = () => Date.now() + offsetStore.getValue();
  const sortTimers = () =>
    [...timers].sort((left, right) => left.time - right.time);

  function resetTimeout() {
    clearTimeout(timeoutId);
    const now = getTime();
    timeoutTime = Math.min(
      sortTimers()[0]?.time ?? Infinity,
      now + MAX_TIMEOUT_MS,
    );
    timeoutId = setTimeout(runDueCallbacks, Math.max(timeoutTime - now, 0));
  }

  function runDueCallbacks() {
    try {
      for (const timer of sortTimers()) {
        if (timer.time <= getTime() && timers.delete(timer)) {
          timer.callback();
        }
      }
    } finally {
      resetTimeout();
    }
  }

  function scheduleCallback(time, callback) {
    const timer = { time, callback };
    timers.add(timer);
    if (time < timeoutTime) {
      resetTimeout();
    }
    return () => {
      timers.delete(timer);
    };
  }

  return {
    offsetStore,
    getTime,
    runDueCallbacks,
    scheduleCallback,
    waitUntilIdle: () => new Promise(resolve => requestIdleCallback(resolve)),

    scheduleTimeout(durationMs, callback) {
      let graceTimeoutId;
      // The grace period lets a call that is about to answer survive `setTime`.
      const cancelCallback = scheduleCallback(getTime() + durationMs, () => {
        graceTimeoutId = setTimeout(callback, GRACE_PERIOD_MS);
      });
      return () => {
        cancelCallback();
        clearTimeout(graceTimeoutId);
      };
    },

    /** `time` is epoch milliseconds, a Date or an ISO 8601 string. */
    setTime(time) {
      const offsetMs = new Date(time).getTime() - Date.now();
      if (Number.isNaN(offsetMs)) {
        throw new Error(`Invalid time: time=${time}`);
      }
      offsetStore.setValue(offsetMs);
      runDueCallbacks();
    },
  };
}
