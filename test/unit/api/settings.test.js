import { createContext } from '../../../src/api/context';
import { updateSettings } from '../../../src/api/preferences/settings';
import { restoreBytes } from '../../support/backups';
import { createTestContext } from '../../support/operations';
import { readFixture } from '../support/fixtures';
import { expectRefusal } from '../support/queries';

const DEFAULT_SETTINGS = { defaultLoanDays: 7, reminderHour: 9, haptics: true };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function expectSettings(expectedSettings) {
  expect(context.state.settings).toEqual(expectedSettings);
  expect((await createContext(context.services)).state.settings).toEqual(
    expectedSettings,
  );
}

test('concurrent changes are all kept, across a relaunch', async () => {
  const changes = [
    { defaultLoanDays: '365' },
    { reminderHour: 0 },
    { haptics: false },
  ];
  await Promise.all(changes.map(change => updateSettings(context, change)));
  await expectSettings({
    defaultLoanDays: 365,
    reminderHour: 0,
    haptics: false,
  });
});

test.each([
  ['defaultLoanDays', [0, 366, 1.5, '', 'week']],
  ['reminderHour', [-1, 24, 9.5]],
])('%s refuses %j', async (name, values) => {
  for (const value of values) {
    await expectRefusal(
      context,
      () => updateSettings(context, { [name]: value }),
      /whole/,
    );
  }
  await expectSettings(DEFAULT_SETTINGS);
});

test('a change that cannot be stored does not take effect', async () => {
  context.services.settingsStorage.writeError = new Error('ENOSPC');
  await expect(updateSettings(context, { haptics: false })).rejects.toThrow(
    'ENOSPC',
  );
  await expectSettings(DEFAULT_SETTINGS);
});

test.each(['{', '[]', '{"reminderHour":99}'])(
  'the stored text %s gives the defaults',
  text => {
    context.services.settingsStorage.getItem = async () => text;
    return expectSettings(DEFAULT_SETTINGS);
  },
);

test('a restored backup without settings leaves unreadable ones as they are stored', async () => {
  await updateSettings(context, { reminderHour: 17 });
  jest
    .spyOn(context.services.settingsStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Storage is locked'));

  const relaunchedContext = await createContext(context.services);

  expect(await restoreBytes(relaunchedContext, readFixture(1))).toEqual({
    isRestored: true,
  });
  await expectSettings({ ...DEFAULT_SETTINGS, reminderHour: 17 });
});
