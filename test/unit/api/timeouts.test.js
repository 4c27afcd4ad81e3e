import {
  guardServices,
  readSignature,
} from '../../../src/api/support/guardedServices';
import { TimeoutError } from '../../../src/utils/timeouts';
import { createFakeServices } from '../../fakes/services';
import { createPendingPromise } from '../../support/failures';
import { createTestContext } from '../../support/operations';

const ONE_DAY_MS = 86400000;

let context;

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

/** Returns an object whose `error` is set when `promise` rejects. */
function trackRejection(promise) {
  const outcome = { error: null };
  promise.catch(error => {
    outcome.error = error;
  });
  return outcome;
}

async function advanceFakeClock(durationMs) {
  await jest.advanceTimersByTimeAsync(0);
  context.services.clock.advanceTime(durationMs);
  await jest.advanceTimersByTimeAsync(0);
}

describe.each([
  ['timers', durationMs => jest.advanceTimersByTimeAsync(durationMs)],
  ['a jump of the clock', advanceFakeClock],
])('when time passes by %s', (_, advanceTime) => {
  test('an unanswered call rejects at its timeout and not before', async () => {
    const { files } = context.services;
    files.writeFile = createPendingPromise;
    const outcome = trackRejection(files.writeFile('SH-0001.json', '{}'));

    await advanceTime(19999);
    expect(outcome.error).toBeNull();
    await advanceTime(1);

    expect(outcome.error).toBeInstanceOf(TimeoutError);
    expect(outcome.error.message).toContain('call=files.writeFile');
  });

  test('an unanswered signature pad rejects', async () => {
    const outcome = trackRejection(
      readSignature(context, { readSignature: createPendingPromise }),
    );
    await advanceTime(5000);
    expect(outcome.error).toBeInstanceOf(TimeoutError);
  });

  test('an unanswered statement ends its connection', async () => {
    const { database, services } = context;
    const statements = [];
    services.databaseFile.beforeExecute = sql => {
      statements.push(sql);
      return sql === 'COMMIT' && createPendingPromise();
    };
    const outcome = trackRejection(database.runTransaction(() => {}));

    await advanceTime(60000);

    expect(outcome.error).toMatchObject({ isOutcomeUnknown: true });
    await expect(
      database.runQuery(execute => execute('SELECT 1')),
    ).rejects.toMatchObject({ isOutcomeUnknown: true });
    expect(statements).toEqual(['BEGIN IMMEDIATE', 'COMMIT']);
  });
});

test('a call that is about to answer survives a jump of the clock, and leaves no timer', async () => {
  const { clock, permissions } = context.services;
  const status = permissions.getStatus('camera');
  clock.advanceTime(ONE_DAY_MS);
  expect(await status).toBe('granted');
  await Promise.resolve();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['pickFile', 60000],
  ['pickFileCopy', 600000],
])(
  '%s waits for the user, and times out %d ms after the pick',
  async (memberName, timeoutMs) => {
    const { filePicker } = context.services;
    const pickFile = jest.fn(createPendingPromise);
    filePicker[memberName] = pickFile;
    const outcome = trackRejection(filePicker[memberName]({ maxBytes: 100 }));
    await jest.advanceTimersByTimeAsync(ONE_DAY_MS);

    pickFile.mock.lastCall[0].onPick();
    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(outcome.error).toBeNull();
    await jest.advanceTimersByTimeAsync(1);

    expect(outcome.error).toBeInstanceOf(TimeoutError);
  },
);

test('guarded services are not guarded again', () => {
  const services = guardServices(createFakeServices());
  expect(guardServices(services)).toBe(services);
});
