import { original } from '@reduxjs/toolkit';
import { ensurePermission } from '../api/permissions';
import { reconcileReminders } from '../api/reminders';
import { queries, RECORDS_TAG, REMAINING_LOANS_TAG } from './queries';
import { clearScanResult, setScanResult } from './scanResultsSlice';

// An effect runs after its operation, with `{ dispatch, context, argument,
// result, hasSucceeded }`.

export function rereadRecords({ dispatch }) {
  dispatch(queries.util.invalidateTags([RECORDS_TAG]));
}

/** Not awaited, so neither the prompt nor the scheduler delays a commit. */
export async function updateReminders({ context, result }) {
  if (result?.loanCount > 0) {
    await ensurePermission(context, 'notifications');
  }
  await reconcileReminders(context);
}

// Cart edits patch the cached rows, so a scan rereads and re-renders no other row.
function patchCartRows(dispatch, cartType, updateRows) {
  dispatch(
    queries.util.updateQueryData('cartRows', cartType, draft =>
      updateRows(original(draft)),
    ),
  );
  dispatch(queries.util.invalidateTags([REMAINING_LOANS_TAG]));
}

export function applyCartAddition({ dispatch, argument, result }) {
  const { cartType } = argument;
  dispatch(setScanResult({ cartType, result }));
  if (result?.outcome === 'added') {
    patchCartRows(dispatch, cartType, rows => [
      ...rows.filter(row => row.id !== result.item.id),
      result.item,
    ]);
  }
}

export function applyCartRemoval({ dispatch, argument, hasSucceeded }) {
  const { cartType, itemIds } = argument;
  if (hasSucceeded) {
    dispatch(clearScanResult(cartType));
    patchCartRows(dispatch, cartType, rows =>
      rows.filter(row => !itemIds.includes(row.id)),
    );
  }
}

export function applyReturnRowUpdate({ dispatch, argument, hasSucceeded }) {
  const { itemId, condition, note } = argument;
  if (hasSucceeded) {
    patchCartRows(dispatch, 'check_in', rows =>
      rows.map(row =>
        row.id === itemId
          ? { ...row, returnCondition: condition, returnNote: note }
          : row,
      ),
    );
  }
}
