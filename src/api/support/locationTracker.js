import { LOCATION_MAX_AGE_MS, LOCATION_TIMEOUT_MS } from '../../config/timing';
import { ensurePermission } from '../preferences/permissions';

/** Shares one location request, and its result while fresh, between scans. */
export function createLocationTracker(context) {
  const { clock, location } = context.services;
  let lastResult = null;
  let runningRequest = null;
  let deadline = 0;

  /** Resolves as `promise` does, or to null at the deadline. */
  function raceDeadline(promise) {
    return new Promise(resolve => {
      const cancelTimer = clock.scheduleCallback(deadline, () => resolve(null));
      promise.then(value => {
        cancelTimer();
        resolve(value);
      });
    });
  }

  function hasFreshResult() {
    return (
      lastResult !== null &&
      context.state.permissions.location === 'granted' &&
      Math.abs(clock.getTime() - lastResult.time) < LOCATION_MAX_AGE_MS
    );
  }

  async function runRequest() {
    if (!(await ensurePermission(context, 'location'))) {
      return null;
    }
    // The time spent on a permission prompt does not count against the fix.
    deadline = clock.getTime() + LOCATION_TIMEOUT_MS;
    context.updateState({ isLocating: true });
    const position = await raceDeadline(
      location.getPosition().catch(() => null),
    );
    lastResult = { position, time: clock.getTime() };
    context.updateState({ isLocating: false });
    return position;
  }

  return {
    getFreshPosition: () => (hasFreshResult() ? lastResult.position : null),

    /** Resolves to `{ lat, lng }` or null, and never rejects. */
    requestPosition() {
      if (hasFreshResult()) {
        return Promise.resolve(lastResult.position);
      }
      if (!runningRequest) {
        deadline = clock.getTime() + LOCATION_TIMEOUT_MS;
        runningRequest = runRequest().finally(() => {
          runningRequest = null;
        });
      }
      return runningRequest;
    },

    /** Waits for what remains of a running request's timeout. */
    async waitForRequest() {
      if (runningRequest) {
        await raceDeadline(runningRequest);
      }
    },
  };
}
