import { installNativeStubs, PLATFORMS } from './nativeStubs';

const HOUR_MS = 3600000;

describe.each(PLATFORMS)('system services on %s', platform => {
  let nativeStubs;

  beforeEach(() => {
    nativeStubs = installNativeStubs(platform);
  });

  test('settingsStorage stores text and gives null for a missing key', async () => {
    const { settingsStorage } = require('../../src/device/settingsStorage');
    await settingsStorage.setItem('settings', '{"haptics":false}');
    expect(await settingsStorage.getItem('settings')).toBe('{"haptics":false}');
    await settingsStorage.removeItem('settings');
    expect(await settingsStorage.getItem('settings')).toBeNull();
  });

  test.each([
    ['tick', 'impactLight'],
    ['warning', 'notificationWarning'],
    ['error', 'notificationError'],
  ])('haptics plays %s, with a silent ringer too', (type, nativeType) => {
    require('../../src/device/haptics').haptics.playHaptic(type);
    expect(nativeStubs.modules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
      nativeType,
      expect.objectContaining({ ignoreAndroidSystemSettings: true }),
    );
  });

  test('appState reports the foreground while subscribed', () => {
    const { appState } = require('../../src/device/appState');
    const listener = jest.fn();
    const unsubscribe = appState.subscribeToForeground(listener);
    ['inactive', 'background', 'active'].forEach(nativeStubs.emitAppState);
    unsubscribe();
    nativeStubs.emitAppState('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('clock', () => {
  let callback, cancelCallback;

  beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    const { clock } = require('../../src/device/clock');
    callback = jest.fn();
    cancelCallback = clock.scheduleCallback(
      clock.getTime() + HOUR_MS,
      callback,
    );
  });

  test('calls back once, at the time', () => {
    jest.advanceTimersByTime(HOUR_MS - 1);
    expect(callback).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(callback).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('follows a jump of the system time', () => {
    jest.setSystemTime(HOUR_MS);
    jest.advanceTimersByTime(30000);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('does not call back after a cancellation', () => {
    jest.advanceTimersByTime(HOUR_MS / 2);
    cancelCallback();
    jest.advanceTimersByTime(HOUR_MS);
    expect(callback).not.toHaveBeenCalled();
  });
});
