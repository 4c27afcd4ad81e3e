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

  return {
    getTime: () => currentTime,
    scheduleCallback(time, callback) {
      const timer = { time, callback };
      timers.add(timer);
      Promise.resolve().then(runDueTimers);
      return () => {
        timers.delete(timer);
      };
    },
    setTime,
    advanceTime: durationMs => setTime(currentTime + durationMs),
  };
}
