import { useMemo } from 'react';

/** The loaded rows of an infinite query, and a function that loads more. */
export function usePagedRows(query) {
  const { data, isError, hasNextPage, isFetching, fetchNextPage } = query;
  const rows = useMemo(
    () => (data && !isError ? data.pages.flatMap(page => page.rows) : []),
    [data, isError],
  );

  function loadNextPage() {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }

  return { rows, loadNextPage };
}
