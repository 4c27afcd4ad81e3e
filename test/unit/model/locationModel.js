// The rules for positions, written without any code from src/.

const REQUEST_TIMEOUT_MS = 5000;
const MAX_FIX_AGE_MS = 60000;

/** A row's `position` is its coordinates, or the `requestId` that may supply them. */
export function getCoordinates(model, position = {}) {
  const { lat = null, lng = null } =
    model.positionsByRequest[position.requestId] ?? position;
  return { lat, lng };
}

/** For one launch. The fake location answers only through `deliverFix`. */
export function createLocationModel({ clock, location }, model) {
  let request = null;
  let cachedFix = null;
  let deferredFix;
  location.resolvePosition = () =>
    new Promise((resolve, reject) => {
      deferredFix = { resolve, reject };
    });

  const getAgeMs = ({ time }) => clock.getTime() - time;
  const isRunning = () => request && getAgeMs(request) < REQUEST_TIMEOUT_MS;

  return {
    hasUnansweredRequest: () => request !== null,

    /** The `position` of a row that has just been scanned. */
    takePosition() {
      if (cachedFix && getAgeMs(cachedFix) < MAX_FIX_AGE_MS) {
        return cachedFix.coordinates;
      }
      if (!isRunning()) {
        request = { id: location.requestCount, time: clock.getTime() };
      }
      return { requestId: request.id };
    },

    /** Answers the last request, in time or not. Null `coordinates` fail it. */
    deliverFix(coordinates) {
      if (coordinates && isRunning()) {
        model.positionsByRequest[request.id] = coordinates;
        cachedFix = { coordinates, time: clock.getTime() };
      }
      request = null;
      return coordinates
        ? deferredFix.resolve(coordinates)
        : deferredFix.reject(new Error('Position is unavailable'));
    },
  };
}
