import { SCAN_REPEAT_INTERVAL_MS } from '../config/timing';

/**
 * Returns `isNewRead(code, frameTime, isPaused)`, which a Scanner calls for each
 * decoded camera frame, so that a label held in view produces one read. A label
 * that enters the view during a pause produces it when the pause ends.
 */
export function createFrameFilter() {
  const lastFrameTimes = new Map();

  return function isNewRead(code, frameTime, isPaused) {
    lastFrameTimes.forEach((lastFrameTime, visibleCode) => {
      if (Math.abs(frameTime - lastFrameTime) >= SCAN_REPEAT_INTERVAL_MS) {
        lastFrameTimes.delete(visibleCode);
      }
    });
    const wasVisible = lastFrameTimes.has(code);
    if (isPaused && !wasVisible) {
      return false;
    }
    lastFrameTimes.set(code, frameTime);
    return !wasVisible;
  };
}
