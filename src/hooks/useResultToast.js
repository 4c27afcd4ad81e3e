import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../shell/toasts';
import { queries } from '../store/queries';

/**
 * Returns `showResult(message, tone)`, for an operation whose screen stays open.
 * It waits for the reread of that screen's record, so that the toast is neither
 * drawn over the previous state nor delays the new one.
 */
export function useResultToast() {
  const dispatch = useDispatch();
  return useCallback(
    async (message, tone) => {
      await Promise.all(dispatch(queries.util.getRunningQueriesThunk()));
      showToast(message, tone);
    },
    [dispatch],
  );
}
