import { SCAN_REPEAT_INTERVAL_MS } from '../config/timing';

/**
 * Returns `isNewRead(code, frameTime)`, which a Scanner calls for each decoded
 * camera frame, so that a label held in view produces one read.
 */
export function createFrameFilter() {
  const lastFrameTimes = new Map();

  return function isNewRead(code, frameTime) {
    lastFrameTimes.forEach((lastFrameTime, visibleCode) => {
      if (Math.abs(frameTime - lastFrameTime) >= SCAN_REPEAT_INTERVAL_MS) {
        lastFrameTimes.delete(visibleCode);
      }
    });
    const wasVisible = lastFrameTimes.has(code);
    lastFrameTimes.set(code, frameTime);
    return !wasVisible;
  };
}
