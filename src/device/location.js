import Geolocation from '@react-native-community/geolocation';
import { LOCATION_MAX_AGE_MS, LOCATION_TIMEOUT_MS } from '../config/timing';
import { applyTimeout } from './timeout';

const RETRY_DELAY_MS = 500;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

function requestPosition(enableHighAccuracy, timeout) {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      resolve,
      ({ code, message }) =>
        reject(new Error(`Location failed: code=${code} message=${message}`)),
      {
        enableHighAccuracy,
        timeout,
        maximumAge: LOCATION_MAX_AGE_MS,
        distanceFilter: 0,
      },
    );
  });
}

// iOS answers with the first fix that it receives, however old.
async function requestRecentPosition(enableHighAccuracy) {
  const deadline = Date.now() + LOCATION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { coords, timestamp } = await requestPosition(
      enableHighAccuracy,
      deadline - Date.now(),
    );
    if (Date.now() - timestamp <= LOCATION_MAX_AGE_MS) {
      return { lat: coords.latitude, lng: coords.longitude };
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
  }
  throw new Error(`Location is stale: maximumAge=${LOCATION_MAX_AGE_MS}`);
}

export const location = {
  // Android uses one provider a request. GPS fails indoors and under an
  // approximate-only permission; the network provider fails offline.
  getPosition: () =>
    applyTimeout(
      Promise.any([requestRecentPosition(true), requestRecentPosition(false)]),
      LOCATION_TIMEOUT_MS,
      'getCurrentPosition',
    ),
};
