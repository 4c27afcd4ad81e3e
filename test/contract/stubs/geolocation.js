export const GPS_POSITION = { lat: 52.5163, lng: 13.3777 };
export const NETWORK_POSITION = { lat: 52.52, lng: 13.38 };

/** RNCGeolocation. A request to a provider whose position is null times out. */
export function createGeolocationStub({ platform, permissions }) {
  const stub = {
    positions: { gps: GPS_POSITION, network: NETWORK_POSITION },
    fixAgeMs: 0,
    setConfiguration: jest.fn(),
    addListener() {},
    removeListeners() {},

    async getCurrentPosition(options, onSuccess, onError) {
      await Promise.resolve();
      const provider = options.enableHighAccuracy ? 'gps' : 'network';
      const position = stub.positions[provider];
      const stateKey =
        platform === 'android' && provider === 'gps'
          ? 'preciseLocation'
          : 'location';

      if (permissions.states[stateKey] !== 'granted') {
        onError({ code: platform === 'ios' ? 1 : 2, message: 'No access' });
      } else if (position) {
        onSuccess({
          coords: { latitude: position.lat, longitude: position.lng },
          timestamp: Date.now() - stub.fixAgeMs,
        });
      } else {
        setTimeout(onError, options.timeout, { code: 3, message: 'Timed out' });
      }
    },
  };
  return stub;
}
