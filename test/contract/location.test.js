import { getRejectionAfter, installNativeStubs, PLATFORMS } from './phone';
import { GPS_POSITION, NETWORK_POSITION } from './stubs/geolocation';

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
    expect(await location.getPosition()).toEqual(GPS_POSITION);
    expect(geolocation.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });

  test('gives a position under an approximate-only permission', async () => {
    system.states.preciseLocation = 'refused';
    expect(await location.getPosition()).toEqual(
      platform === 'android' ? NETWORK_POSITION : GPS_POSITION,
    );
  });

  test.each([
    ['gps', NETWORK_POSITION],
    ['network', GPS_POSITION],
  ])('does not wait for a silent %s provider', async (provider, expected) => {
    geolocation.positions[provider] = null;
    expect(await location.getPosition()).toEqual(expected);
  });

  test('rejects at once without the permission', async () => {
    system.states = { location: 'refused' };
    expect(await getRejectionAfter(0, location.getPosition())).toBeInstanceOf(
      Error,
    );
  });

  test('rejects after 5 s when no callback comes', async () => {
    jest.spyOn(geolocation, 'getCurrentPosition').mockImplementation(() => {});
    const request = location.getPosition();
    expect(await getRejectionAfter(4999, request)).toBeNull();
    expect((await getRejectionAfter(1, request)).message).toMatch('timed out');
  });

  test('skips a stale fix for a recent one', async () => {
    geolocation.fixAgeMs = 3600000;
    const request = location.getPosition();
    await jest.advanceTimersByTimeAsync(1200);
    geolocation.fixAgeMs = 0;
    geolocation.positions.gps = { lat: 1, lng: 2 };
    await jest.advanceTimersByTimeAsync(1000);
    expect(await request).toEqual({ lat: 1, lng: 2 });
  });

  test('stops requesting when every fix is stale', async () => {
    geolocation.fixAgeMs = 3600000;
    expect(
      await getRejectionAfter(5000, location.getPosition()),
    ).not.toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });
});
