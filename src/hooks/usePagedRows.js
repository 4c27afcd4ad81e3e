import { useDeferredValue, useMemo } from 'react';
import { PAGE_SIZE } from '../config/limits';
import { getIds } from '../utils/arrays';

const NO_ROWS = [];
const FIRST_SCREEN_ROW_COUNT = 6;

/**
 * The loaded rows of an infinite query, and a function that loads more. New
 * rows below the first screenful arrive in a deferred render, so that they do
 * not delay the answer to a keystroke or a tap.
 */
export function usePagedRows(query) {
  const { data, hasNextPage, fetchNextPage } = query;
  const loadedRows = useMemo(
    () => data?.pages.flatMap(page => page.rows) ?? NO_ROWS,
    [data],
  );
  const deferredRows = useDeferredValue(loadedRows, NO_ROWS);
  const rows = useMemo(() => {
    const mountedIds = new Set(getIds(deferredRows));
    return loadedRows.filter(
      (row, index) => index < FIRST_SCREEN_ROW_COUNT || mountedIds.has(row.id),
    );
  }, [loadedRows, deferredRows]);

  function loadNextPage() {
    // While rows are still deferred, the list grows and reports its end again.
    if (hasNextPage && rows.length === loadedRows.length) {
      fetchNextPage();
    }
  }

  return {
    rows,
    loadNextPage,
    pagingProps: {
      initialNumToRender: PAGE_SIZE,
      onEndReached: loadNextPage,
      onEndReachedThreshold: 1,
    },
  };
}
