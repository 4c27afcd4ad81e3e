/** A clock that moves only through `setTime` and `advanceTime`. */
export function createFakeClock(startTime) {
  let currentTime = new Date(startTime).getTime();
  const timers = new Set();

  function runDueTimers() {
    for (const timer of [...timers]) {
      if (timer.time <= currentTime && timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  function setTime(time) {
    currentTime = new Date(time).getTime();
    runDueTimers();
  }

  function scheduleCallback(time, callback) {
    const timer = { time, callback };
    timers.add(timer);
    Promise.resolve().then(runDueTimers);
    return () => {
      timers.delete(timer);
    };
  }

  /** Expires by the global timers or by this clock, whichever is first. */
  function scheduleTimeout(durationMs, callback) {
    // A test may install or remove Jest's fake timers while this one runs.
    const { setTimeout, clearTimeout } = global;
    let timeoutId = setTimeout(expireTimeout, durationMs).unref();
    // The delay lets a call that is about to answer survive a jump of the clock.
    const cancelCallback = scheduleCallback(currentTime + durationMs, () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(expireTimeout, 0);
    });

    function cancelTimeout() {
      clearTimeout(timeoutId);
      cancelCallback();
    }

    function expireTimeout() {
      cancelTimeout();
      callback();
    }

    return cancelTimeout;
  }

  return {
    getTime: () => currentTime,
    scheduleCallback,
    scheduleTimeout,
    waitUntilIdle: () => Promise.resolve(),
    setTime,
    advanceTime: durationMs => setTime(currentTime + durationMs),
  };
}
