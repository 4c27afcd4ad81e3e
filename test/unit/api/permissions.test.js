import {
  ensurePermission,
  refreshPermissions,
} from '../../../src/api/preferences/permissions';
import { yieldToEventLoop } from '../../../src/utils/async';
import { createTestContext } from '../../support/operations';

const NEVER_ASKED = {
  camera: 'undetermined',
  location: 'undetermined',
  notifications: 'undetermined',
};

let context;
let permissions;

beforeEach(async () => {
  context = await createTestContext({ permissionStatuses: NEVER_ASKED });
  ({ permissions } = context.services);
});

test('a launch asks for nothing, and never asked is not denied', () => {
  expect(permissions.requestedNames).toEqual([]);
  expect(context.state.permissions).toEqual(NEVER_ASKED);
});

test('prompts open one at a time, and a denied one is not repeated', async () => {
  let answerPrompt;
  permissions.promptResults.camera = new Promise(resolve => {
    answerPrompt = resolve;
  });
  const results = Promise.all(
    ['camera', 'location', 'camera'].map(name =>
      ensurePermission(context, name),
    ),
  );
  await yieldToEventLoop();
  expect(permissions.requestedNames).toEqual(['camera']);

  answerPrompt('denied');
  expect(await results).toEqual([false, true, false]);
  expect(permissions.requestedNames).toEqual(['camera', 'location']);
});

test('a refresh reads the changes made in the system settings', async () => {
  const statuses = {
    camera: 'granted',
    location: 'denied',
    notifications: 'granted',
  };
  Object.assign(permissions.statuses, statuses);
  await refreshPermissions(context);
  expect(context.state.permissions).toEqual(statuses);
});

test('a failed refresh keeps the last known status', async () => {
  await ensurePermission(context, 'camera');
  permissions.getStatus = () => Promise.reject(new Error('No activity'));
  await refreshPermissions(context);
  expect(context.state.permissions).toEqual({
    ...NEVER_ASKED,
    camera: 'granted',
  });
});

test.each(['getStatus', 'requestPermission'])(
  'a permission is unknown, not denied, when %s fails',
  async methodName => {
    permissions[methodName] = () => Promise.reject(new Error('No activity'));
    expect(await ensurePermission(context, 'camera')).toBe(false);
    expect(context.state.permissions.camera).toBe('unknown');
  },
);
