import Geolocation from '@react-native-community/geolocation';

const RETRY_DELAY_MS = 500;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

function requestPosition(options) {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      resolve,
      ({ code, message }) =>
        reject(new Error(`Location failed: code=${code} message=${message}`)),
      { ...options, distanceFilter: 0 },
    );
  });
}

// iOS answers with the first fix that it receives, however old. The native
// timeout switches the receiver off; the caller enforces its own.
async function requestRecentPosition(
  enableHighAccuracy,
  { timeoutMs, maxAgeMs },
) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const { coords, timestamp } = await requestPosition({
      enableHighAccuracy,
      timeout: deadline - Date.now(),
      maximumAge: maxAgeMs,
    });
    const ageMs = Math.max(Date.now() - timestamp, 0);
    if (ageMs <= maxAgeMs) {
      return { lat: coords.latitude, lng: coords.longitude, ageMs };
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
  }
  throw new Error(`Location is stale: maxAgeMs=${maxAgeMs}`);
}

export const location = {
  // Android uses one provider per request. GPS fails indoors and under an
  // approximate-only permission; the network provider fails offline.
  getPosition: options =>
    Promise.any([
      requestRecentPosition(true, options),
      requestRecentPosition(false, options),
    ]).catch(({ errors }) =>
      Promise.reject(Object.assign(errors[0], { cause: errors[1] })),
    ),
};
