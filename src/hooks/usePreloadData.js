import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { preloadQuery } from '../store/queries';

const MAX_WAIT_MS = 50;

/**
 * Returns `preloadRecord(endpointName, id)`, to call as a press starts and to
 * await before the record's screen opens. After a slow or failed read, that
 * screen shows its own fallback.
 */
export function usePreloadRecord() {
  const dispatch = useDispatch();
  return useCallback(
    (endpointName, id) =>
      new Promise(resolve => {
        setTimeout(resolve, MAX_WAIT_MS);
        preloadQuery(dispatch, endpointName, id).then(resolve, resolve);
      }),
    [dispatch],
  );
}
