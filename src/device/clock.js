import { scheduleTimeout } from './timeout';

// Timers follow neither device sleep nor a change of the system time.
const MAX_TIMER_DELAY_MS = 30000;

export const clock = {
  getTime: () => Date.now(),

  scheduleTimeout,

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
