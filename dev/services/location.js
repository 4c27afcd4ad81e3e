import { LOCATION_TIMEOUT_MS } from '../../src/config/timing';

function requestBrowserPosition() {
  let timeoutId;
  return new Promise((resolve, reject) => {
    // The API's own `timeout` does not run while its prompt is unanswered.
    timeoutId = setTimeout(
      () =>
        reject(
          new Error(`Location timed out: timeoutMs=${LOCATION_TIMEOUT_MS}`),
        ),
      LOCATION_TIMEOUT_MS,
    );
    navigator.geolocation.getCurrentPosition(
      // Resolves in a later task: Chromium answers a request made during this
      // callback only when the position changes.
      ({ coords }) =>
        setTimeout(resolve, 0, { lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) =>
        reject(new Error(`Location failed: code=${code} message=${message}`)),
      { timeout: LOCATION_TIMEOUT_MS },
    );
  }).finally(() => clearTimeout(timeoutId));
}

export function createLocation(permissions) {
  return {
    async getPosition() {
      const status = permissions.readStatus('location');
      if (status !== 'granted') {
        throw new Error(`Location permission is not granted: status=${status}`);
      }
      return requestBrowserPosition();
    },
  };
}
