import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
} from '@reduxjs/toolkit/query/react';
import { PAGE_SIZE } from '../config/limits';
import { capitalizeText } from '../utils/text';

/** Provided by every query; invalidating it rereads all that is on screen. */
export const RECORDS_TAG = 'Records';

async function runRead(
  { operation, argument },
  { endpoint, extra: context, signal },
) {
  try {
    return { data: await operation(context, argument, { signal }) };
  } catch (error) {
    context.services.logger.logError(`${endpoint}Query`, error);
    return { error: { name: error.name } };
  }
}

export function defineQuery(build, operation, otherTags = []) {
  return build.query({
    query: argument => ({ operation, argument }),
    providesTags: [RECORDS_TAG, ...otherTags],
  });
}

/** How many rows cover the loaded `pages`, with room for new rows at the end. */
function getRefreshRowCount(pages = []) {
  return pages.reduce(
    (rowCount, page) => rowCount + page.rows.length,
    pages.at(-1)?.nextCursor ? 0 : PAGE_SIZE,
  );
}

/**
 * `operation` takes `cursor` and `rowCount`, and returns `rows` and
 * `nextCursor`. A refresh reads every loaded row as one first page, so its
 * statement count does not depend on how far the list has been scrolled.
 */
export function definePagedQuery(build, operation) {
  return build.infiniteQuery({
    queryFn({ queryArg, pageParam: { cursor } }, queryApi) {
      const selectQuery = queries.endpoints[queryApi.endpoint].select(queryArg);
      const rowCount = cursor
        ? PAGE_SIZE
        : getRefreshRowCount(selectQuery(queryApi.getState()).data?.pages);
      return runRead(
        { operation, argument: { ...queryArg, cursor, rowCount } },
        queryApi,
      );
    },
    infiniteQueryOptions: {
      initialPageParam: { cursor: null },
      getNextPageParam: ({ nextCursor }) =>
        nextCursor && { cursor: nextCursor },
      refetchCachedPages: false,
    },
    providesTags: [RECORDS_TAG],
  });
}

/**
 * RTK Query keeps the previous `data` when a reread fails. This module makes
 * every generated hook return it as `staleData` until a read succeeds, so that
 * no screen shows it as current.
 */
const staleDataModule = {
  name: Symbol('staleData'),
  init: api => ({
    injectEndpoint(endpointName, { infiniteQueryOptions }) {
      const suffix = infiniteQueryOptions ? 'InfiniteQuery' : 'Query';
      const hookName = `use${capitalizeText(endpointName)}${suffix}`;
      const useQuery = api[hookName];
      api[hookName] = function useCurrentQuery(argument, options) {
        const query = useQuery(argument, options);
        return query.error
          ? {
              ...query,
              data: undefined,
              currentData: undefined,
              staleData: query.currentData,
            }
          : query;
      };
    },
  }),
};

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule(),
  staleDataModule,
);

/** Each module of ./subjects injects its own endpoints. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runRead,
  tagTypes: [RECORDS_TAG],
  // SQLite is local, so a result is kept only while a screen shows it.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
