import {
  getRejectionAfter,
  installNativeStubs,
  PLATFORMS,
} from './nativeStubs';
import { GPS_POSITION, NETWORK_POSITION } from './stubs/geolocation';

const OPTIONS = { timeoutMs: 5000, maxAgeMs: 60000 };

describe.each(PLATFORMS)('location on %s', platform => {
  let geolocation, system, location;

  beforeEach(() => {
    jest.useFakeTimers();
    ({ RNCGeolocation: geolocation, RNPermissions: system } =
      installNativeStubs(platform).modules);
    system.states = { location: 'granted', preciseLocation: 'granted' };
    ({ location } = require('../../src/device/location'));
  });

  test('prefers an available GPS fix, and shows no prompt', async () => {
    expect(await location.getPosition(OPTIONS)).toMatchObject(GPS_POSITION);
    expect(geolocation.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });

  test('gives a position under an approximate-only permission', async () => {
    system.states.preciseLocation = 'refused';
    expect(await location.getPosition(OPTIONS)).toMatchObject(
      platform === 'android' ? NETWORK_POSITION : GPS_POSITION,
    );
  });

  test.each([
    ['gps', NETWORK_POSITION],
    ['network', GPS_POSITION],
  ])('does not wait for a silent %s provider', async (provider, expected) => {
    geolocation.positions[provider] = null;
    expect(await location.getPosition(OPTIONS)).toMatchObject(expected);
  });

  test('rejects at once without the permission', async () => {
    system.states = { location: 'refused' };
    expect(
      await getRejectionAfter(0, location.getPosition(OPTIONS)),
    ).toBeInstanceOf(Error);
  });

  test('skips a stale fix for a recent one', async () => {
    geolocation.fixAgeMs = 3600000;
    const request = location.getPosition(OPTIONS);
    await jest.advanceTimersByTimeAsync(1200);
    geolocation.fixAgeMs = 20000;
    geolocation.positions.gps = { lat: 1, lng: 2 };
    await jest.advanceTimersByTimeAsync(1000);
    expect(await request).toEqual({ lat: 1, lng: 2, ageMs: 20000 });
  });

  test('stops requesting when every fix is stale', async () => {
    geolocation.fixAgeMs = 3600000;
    expect(
      await getRejectionAfter(5000, location.getPosition(OPTIONS)),
    ).not.toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });
});
