import { LOCATION_MAX_AGE_MS, LOCATION_TIMEOUT_MS } from '../../config/timing';
import { updateRequestedPositions } from '../../db/positions';
import { attemptTask } from '../../utils/async';
import { createId } from '../../utils/ids';
import { ensurePermission } from '../preferences/permissions';

/** Owns the location request, its timeout and the write of a late position. */
export function createLocationTracker(context) {
  const { clock, location, logger } = context.services;
  let cachedFix = null;
  let runningRequestId = null;

  async function readFix() {
    let cancelTimer;
    const expiry = new Promise((resolve, reject) => {
      cancelTimer = clock.scheduleCallback(
        clock.getTime() + LOCATION_TIMEOUT_MS,
        () =>
          reject(
            new Error(`Location timed out: timeoutMs=${LOCATION_TIMEOUT_MS}`),
          ),
      );
    });
    const request = location.getPosition({
      timeoutMs: LOCATION_TIMEOUT_MS,
      maxAgeMs: LOCATION_MAX_AGE_MS,
    });
    const {
      lat,
      lng,
      ageMs = 0,
    } = await Promise.race([request, expiry]).finally(cancelTimer);
    return { position: { lat, lng }, time: clock.getTime() - ageMs };
  }

  async function runRequest(requestId) {
    cachedFix = null;
    await attemptTask(logger, 'getPosition', async () => {
      // The timeout starts after the permission prompt.
      if (await ensurePermission(context, 'location')) {
        cachedFix = await readFix();
      }
    });
    runningRequestId = null;
    const position = cachedFix?.position;
    await attemptTask(logger, 'storePosition', async () => {
      const hasChangedHistory = await context.database.runTransaction(execute =>
        updateRequestedPositions(execute, requestId, position),
      );
      if (hasChangedHistory) {
        context.onRecordsChange?.();
      }
    });
  }

  /**
   * Runs `task(execute, position)` in a database transaction without waiting for
   * a fix. `position` is the cached `{ lat, lng }`, or `{ positionRequestId }`,
   * which rows store until the request ends; that write is queued behind `task`.
   */
  function runWithPosition(task) {
    let position = {};
    if (context.state.permissions.location === 'denied') {
      cachedFix = null;
    } else if (
      cachedFix &&
      Math.abs(clock.getTime() - cachedFix.time) < LOCATION_MAX_AGE_MS
    ) {
      position = cachedFix.position;
    } else {
      if (!runningRequestId) {
        runningRequestId = createId();
        runRequest(runningRequestId);
      }
      position = { positionRequestId: runningRequestId };
    }
    return context.database.runTransaction(execute => task(execute, position));
  }

  return { runWithPosition };
}
