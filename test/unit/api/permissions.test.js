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

test('a status that cannot be read counts as a denial', async () => {
  permissions.getStatus = () => Promise.reject(new Error('No activity'));
  await refreshPermissions(context);
  expect(context.state.permissions.camera).toBe('denied');
  expect(await ensurePermission(context, 'location')).toBe(false);
});
