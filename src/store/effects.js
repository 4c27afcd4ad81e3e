import { getItemCounts } from '../api/items/itemLists';
import { reconcileReminders } from '../api/loans/reminders';
import { ensurePermission } from '../api/preferences/permissions';
import { resetNavigation } from './deviceSlice';
import { DETAIL_TAG, queries, RECORDS_TAG } from './queries';

// An effect runs after its operation, with `{ dispatch, context, argument,
// result, hasSucceeded }`. It is not awaited, so it never delays a commit.

export function invalidateRecords({ dispatch }) {
  dispatch(queries.util.invalidateTags([DETAIL_TAG, RECORDS_TAG]));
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

/** For an operation that can change what a notification says. */
export const LOAN_CHANGE_EFFECTS = [invalidateRecords, updateReminders];

export const LOAN_START_EFFECTS = [
  ...LOAN_CHANGE_EFFECTS,
  requestNotificationPermission,
];

export function resetScreens({ dispatch, hasSucceeded }) {
  if (hasSucceeded) {
    dispatch(resetNavigation());
  }
}
