import { original } from '@reduxjs/toolkit';
import { invalidateRecords } from './effects';
import { queries } from './queries';
import { clearScanResult, setScanResult } from './scanResultsSlice';

export const REMAINING_LOANS_TAG = 'RemainingLoans';

/** Rows added during a location request get their coordinates when it ends. */
export async function rereadAfterLocation({ dispatch, context }) {
  const { locationTracker } = context;
  if (
    !locationTracker.getFreshPosition() &&
    (await locationTracker.requestPosition())
  ) {
    invalidateRecords({ dispatch });
  }
}

// Cart edits patch the cached rows, so a scan rereads and re-renders no other row.
function patchCartRows(dispatch, cartType, updateRows) {
  dispatch(
    queries.util.updateQueryData('cartRows', cartType, draft =>
      updateRows(original(draft)),
    ),
  );
}

function invalidateRemainingLoans(dispatch) {
  dispatch(queries.util.invalidateTags([REMAINING_LOANS_TAG]));
}

function patchCartRow(dispatch, cartType, itemId, changes) {
  patchCartRows(dispatch, cartType, rows =>
    rows.map(row => (row.id === itemId ? { ...row, ...changes } : row)),
  );
}

export async function applyCartAddition({
  dispatch,
  context,
  argument,
  result,
}) {
  const { cartType } = argument;
  if (result) {
    dispatch(setScanResult({ cartType, result }));
  }
  if (result?.outcome !== 'added') {
    return;
  }
  const { item } = result;
  const freshPosition = context.locationTracker.getFreshPosition();
  patchCartRows(dispatch, cartType, rows => [
    ...rows.filter(row => row.id !== item.id),
    { ...item, ...freshPosition },
  ]);
  invalidateRemainingLoans(dispatch);
  const latePosition =
    !freshPosition && (await context.locationTracker.requestPosition());
  if (latePosition) {
    patchCartRow(dispatch, cartType, item.id, latePosition);
  }
}

/** A read that could not be stored must not leave the previous "Added" showing. */
export function clearFailedScan({ dispatch, argument, hasSucceeded }) {
  if (!hasSucceeded) {
    dispatch(clearScanResult(argument.cartType));
  }
}

export function applyCartRemoval({ dispatch, argument, hasSucceeded }) {
  const { cartType, itemIds } = argument;
  if (hasSucceeded) {
    dispatch(clearScanResult(cartType));
    patchCartRows(dispatch, cartType, rows =>
      rows.filter(row => !itemIds.includes(row.id)),
    );
    invalidateRemainingLoans(dispatch);
  }
}

export function applyReturnRowUpdate({ dispatch, argument, hasSucceeded }) {
  const { itemId, condition, note } = argument;
  if (hasSucceeded) {
    patchCartRow(dispatch, 'check_in', itemId, {
      returnCondition: condition,
      returnNote: note,
    });
  }
}
