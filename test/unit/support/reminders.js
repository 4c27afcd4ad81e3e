import { reconcileReminders } from '../../../src/api/loans/reminders';
import { checkOutTags } from '../../support/operations';

/** The first two notifications of a loan with the default details. */
export const DEFAULT_TIMES = ['2027-01-14T09:00', '2027-01-15T09:00'];

/**
 * Reconciles, then asserts that the schedule starts with `expectedTimes`, or is
 * empty if they are. Returns the scheduled notifications.
 */
export async function expectSchedule(context, expectedTimes) {
  expect(await reconcileReminders(context)).toBe(true);
  const scheduled = context.services.notifications.listScheduled();
  expect(
    scheduled
      .slice(0, Math.max(1, expectedTimes.length))
      .map(({ fireAt }) => new Date(fireAt)),
  ).toEqual(expectedTimes.map(time => new Date(time)));
  return scheduled;
}

export async function scheduleLoanReminders(context, assetTags) {
  await checkOutTags(context, assetTags);
  return expectSchedule(context, DEFAULT_TIMES);
}

/** Returns the title of every notification delivered so far. */
export function deliverUntil({ services: { clock, notifications } }, time) {
  clock.setTime(time);
  notifications.deliverDueNotifications();
  return notifications.fired.map(notification => notification.title);
}
