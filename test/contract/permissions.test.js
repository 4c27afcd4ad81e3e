import { installNativeStubs, PLATFORMS } from './nativeStubs';

function loadPermissions(platform, options) {
  const { modules } = installNativeStubs(platform, options);
  const { permissions } = require('../../src/device/permissions');
  return { modules, system: modules.RNPermissions, permissions };
}

describe.each(PLATFORMS)('permissions on %s', platform => {
  let system, permissions;

  beforeEach(() => {
    ({ system, permissions } = loadPermissions(platform));
  });

  describe.each(['camera', 'location', 'notifications'])('%s', name => {
    test('is undetermined before a request and after a grant expires', async () => {
      expect(await permissions.getStatus(name)).toBe('undetermined');
      expect(await permissions.requestPermission(name)).toBe('granted');
      expect(await permissions.getStatus(name)).toBe('granted');
      system.states = {};
      expect(await permissions.getStatus(name)).toBe('undetermined');
    });

    test('is denied from a refusal until a grant in the settings', async () => {
      system.promptResults = { [name]: 'refused', preciseLocation: 'refused' };
      expect(await permissions.requestPermission(name)).toBe('denied');
      expect(await permissions.getStatus(name)).toBe('denied');
      system.states[name] = 'granted';
      expect(await permissions.getStatus(name)).toBe('granted');
      system.states = {};
      expect(await permissions.getStatus(name)).toBe('undetermined');
    });
  });

  test('counts approximate-only location as granted', async () => {
    system.promptResults.preciseLocation = 'refused';
    expect(await permissions.requestPermission('location')).toBe('granted');
  });

  test("opens the app's settings page", async () => {
    await permissions.openSettings();
    expect(system.openSettings).toHaveBeenCalledWith('application');
  });
});

describe('notification permission on android', () => {
  test('is denied when switched off on a version with no prompt', async () => {
    const { system, permissions } = loadPermissions('android', {
      apiLevel: 32,
    });
    system.states.notifications = 'refused';
    expect(await permissions.getStatus('notifications')).toBe('denied');
  });

  test('is denied when only the reminder channel is switched off', async () => {
    const { modules, system, permissions } = loadPermissions('android');
    system.states.notifications = 'granted';
    modules.NotifeeApiModule.blockedChannelIds = ['reminders'];
    expect(await permissions.getStatus('notifications')).toBe('denied');
  });
});
