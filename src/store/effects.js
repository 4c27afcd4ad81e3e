import { reconcileReminders } from '../api/loans/reminders';
import { ensurePermission } from '../api/preferences/permissions';
import { resetNavigation } from './deviceSlice';
import { queries, RECORDS_TAG } from './queries';

// An effect runs after its operation, with `{ dispatch, context, argument,
// result, hasSucceeded }`.

export function invalidateRecords({ dispatch }) {
  dispatch(queries.util.invalidateTags([RECORDS_TAG]));
}

/** Not awaited, so neither the prompt nor the scheduler delays a commit. */
export async function updateReminders({ context, result }) {
  if (result?.loanCount > 0) {
    await ensurePermission(context, 'notifications');
  }
  await reconcileReminders(context);
}

export function resetScreens({ dispatch, hasSucceeded }) {
  if (hasSucceeded) {
    dispatch(resetNavigation());
  }
}
