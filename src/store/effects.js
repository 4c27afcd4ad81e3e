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

/** For an operation that can start a loan: prompts once something is out. */
export async function requestNotificationPermission({ context }) {
  if (
    context.state.permissions.notifications === 'undetermined' &&
    (await getItemCounts(context)).checked_out > 0 &&
    (await ensurePermission(context, 'notifications'))
  ) {
    await reconcileReminders(context);
  }
}

export function resetScreens({ dispatch, hasSucceeded }) {
  if (hasSucceeded) {
    dispatch(resetNavigation());
  }
}
