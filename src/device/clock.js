const TICK_INTERVAL_MS = 1000;

// Timers follow neither device sleep nor a change of the system time.
const MAX_TIMER_DELAY_MS = 30000;

export const clock = {
  getTime: () => Date.now(),

  waitUntilIdle: () => new Promise(resolve => requestIdleCallback(resolve)),

  // Ticks are counted because one long timer would expire while the app is
  // suspended, and fire on resume ahead of the native result.
  scheduleTimeout(durationMs, callback) {
    let elapsedMs = 0;
    const intervalId = setInterval(() => {
      elapsedMs += TICK_INTERVAL_MS;
      if (elapsedMs >= durationMs) {
        clearInterval(intervalId);
        callback();
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },

  scheduleCallback(time, callback) {
    let timeoutId;
    function startTimer() {
      timeoutId = setTimeout(
        () => (Date.now() >= time ? callback() : startTimer()),
        Math.max(0, Math.min(time - Date.now(), MAX_TIMER_DELAY_MS)),
      );
    }
    startTimer();
    return () => clearTimeout(timeoutId);
  },
};
