import { createContext } from '../../../src/api/context';
import { changeDueDate } from '../../../src/api/loans/corrections';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { updateSettings } from '../../../src/api/preferences/settings';
import {
  checkInTags,
  checkOutTags,
  createSeededContext,
  createTags,
  getItemId,
} from '../../support/operations';
import {
  expandWeights,
  MODEL_TIMEOUT_MS,
  runRandomSequences,
} from './randomSequences';
import {
  assertReminders,
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
  shiftDate,
} from './reminderModel';

const TAGS = createTags(50);
const TIME_ZONES = ['Europe/Berlin', 'America/New_York', 'Pacific/Auckland'];
const ACTION_NAMES = expandWeights({
  checkOut: 9,
  checkIn: 3,
  moveDueDate: 3,
  advanceClock: 4,
  passReminderHour: 2,
  rewindClock: 1,
  changeHour: 3,
  changeTimeZone: 1,
  restartApp: 1,
  forceStopApp: 1,
});

async function createStepRunner(random, observed) {
  setTimeZone(TIME_ZONES[0]);
  // Each of TIME_ZONES changes its clocks in the month after this date.
  let context = await createSeededContext(TAGS, {
    startTime: '2027-03-10T08:00:00',
  });
  const { clock, notifications } = context.services;
  const loans = new Map();
  const firedIds = new Set();
  let lastFired = null;
  let hasFailed = false;
  let reminderHour = 9;

  const getToday = () => getLocalDate(clock.getTime());
  const pickDueDate = () =>
    shiftDate(
      getToday(),
      random.getInteger(0, random.pickValue([2, 200, 200])),
    );
  const pickLoans = () =>
    [...loans.values()].filter(({ dueDate }) =>
      random.getBoolean(dueDate <= getToday() ? 50 : 2),
    );

  function deliverNotifications() {
    notifications.deliverDueNotifications();
    // An alarm that a force-stop dropped would stay listed after its time.
    expect(
      hasFailed ||
        !(notifications.listScheduled()[0]?.fireAt <= clock.getTime()),
    ).toBe(true);
    for (const notification of notifications.fired.splice(0)) {
      expect([...firedIds]).not.toContain(notification.id);
      firedIds.add(notification.id);
      lastFired = notification;
      observed.add('delivery');
    }
  }

  const actions = {
    async checkOut() {
      const assetTag = TAGS.find(tag => !loans.has(tag));
      if (assetTag) {
        const details = {
          borrower: random.pickValue(['Ana', 'Ben']),
          dueDate: pickDueDate(),
        };
        await checkOutTags(context, [assetTag], details);
        loans.set(assetTag, {
          ...details,
          assetTag,
          itemId: getItemId(context, assetTag),
        });
      }
    },
    async checkIn() {
      for (const { assetTag } of pickLoans()) {
        await checkInTags(context, [assetTag]);
        loans.delete(assetTag);
      }
    },
    async moveDueDate() {
      for (const loan of pickLoans()) {
        loan.dueDate = pickDueDate();
        await changeDueDate(context, loan);
      }
    },
    advanceClock() {
      clock.advanceTime(random.getInteger(1, 1500) * MINUTE_MS);
      deliverNotifications();
    },
    passReminderHour() {
      deliverNotifications();
      clock.setTime(
        getLocalTime(shiftDate(getToday(), 1), reminderHour) + 2 * MINUTE_MS,
      );
    },
    rewindClock() {
      clock.advanceTime(-random.getInteger(1, 1500) * MINUTE_MS);
      firedIds.clear();
      if (lastFired?.fireAt > clock.getTime()) {
        lastFired = null;
      }
    },
    async changeHour() {
      reminderHour = random.getInteger(0, 23);
      await updateSettings(context, { reminderHour });
    },
    changeTimeZone() {
      setTimeZone(random.pickValue(TIME_ZONES));
    },
    async restartApp() {
      context = await createContext(context.services);
    },
    forceStopApp() {
      notifications.dropAlarms();
      return actions.restartApp();
    },
  };

  function isLateNotificationExpected() {
    const now = clock.getTime();
    return (
      getLocalTime(getToday(), reminderHour) <= now &&
      [...loans.values()].some(({ dueDate }) => dueDate <= getToday()) &&
      notifications.listScheduled().some(({ id }) => id.includes(getToday()))
    );
  }

  return async function runStep() {
    await actions[random.pickValue(ACTION_NAMES)]();
    const hasLateNotification = isLateNotificationExpected();
    const pickError = () =>
      random.getBoolean(8) ? new Error('Scheduler failed') : null;
    notifications.scheduleError = pickError();
    notifications.cancelError = pickError();
    hasFailed = !(await reconcileReminders(context));
    if (hasFailed) {
      expect(
        notifications.scheduleError ?? notifications.cancelError,
      ).not.toBeNull();
      observed.add('failure');
      return;
    }
    assertReminders(context, {
      loans: [...loans.values()],
      reminderHour,
      isPending: date =>
        (hasLateNotification && date === getToday()) ||
        (getLocalTime(date, reminderHour) > clock.getTime() &&
          !(date <= lastFired?.id.slice(-date.length))),
    });
    observed.add(hasLateNotification ? 'late' : 'punctual');
    observed.add(
      notifications.listScheduled().length === 50 ? 'at limit' : 'under limit',
    );
  };
}

test(
  'the scheduled notifications match the model after each successful reconcile',
  async () => {
    const observed = new Set();
    await runRandomSequences(1000, random =>
      createStepRunner(random, observed),
    );
    expect([...observed].sort()).toEqual([
      'at limit',
      'delivery',
      'failure',
      'late',
      'punctual',
      'under limit',
    ]);
  },
  MODEL_TIMEOUT_MS,
);
