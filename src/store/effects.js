import { getItemCounts } from '../api/items/itemLists';
import { reconcileReminders } from '../api/loans/reminders';
import { ensurePermission } from '../api/preferences/permissions';
import { resetNavigation } from './deviceSlice';
import { DETAIL_TAG, LIST_TAG, queries } from './queries';

// An effect runs after its operation, with `{ dispatch, context, argument,
// result, hasSucceeded }`. It is not awaited, so it never delays a commit.

async function waitUntilRendered({ dispatch, context }) {
  const { clock } = context.services;
  await clock.waitUntilIdle();
  // The thread is also idle while a screen waits for the read of its record.
  const runningQueries = dispatch(queries.util.getRunningQueriesThunk());
  if (runningQueries.length > 0) {
    await Promise.all(runningQueries);
    await clock.waitUntilIdle();
  }
}

/** Rereads the screen's own record now, and the lists once the result is shown. */
export async function refreshQueries(call) {
  call.dispatch(queries.util.invalidateTags([DETAIL_TAG]));
  await waitUntilRendered(call);
  call.dispatch(queries.util.invalidateTags([LIST_TAG]));
}

export function updateReminders({ context }) {
  return reconcileReminders(context);
}

/** Prompts only once an item is checked out. */
export async function requestNotificationPermission({ context }) {
  if (
    context.state.permissions.notifications === 'undetermined' &&
    (await getItemCounts(context)).checked_out > 0 &&
    (await ensurePermission(context, 'notifications'))
  ) {
    await reconcileReminders(context);
  }
}

/** Lets the screen show the operation's result before `runEffect` starts. */
function deferEffect(runEffect) {
  return async call => {
    await waitUntilRendered(call);
    await runEffect(call);
  };
}

/** For an operation that can change what a notification says. */
export const LOAN_CHANGE_EFFECTS = [
  refreshQueries,
  deferEffect(updateReminders),
];

export const LOAN_START_EFFECTS = [
  ...LOAN_CHANGE_EFFECTS,
  deferEffect(requestNotificationPermission),
];

export function resetScreens({ dispatch, hasSucceeded }) {
  if (hasSucceeded) {
    dispatch(resetNavigation());
  }
}
