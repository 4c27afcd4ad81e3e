import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
} from '@reduxjs/toolkit/query/react';
import { PAGE_SIZE } from '../config/limits';
import { capitalizeText } from '../utils/text';

/** Provided by the one record that a screen is about, which is reread first. */
export const DETAIL_TAG = 'Detail';

/** Provided by every other query. */
export const LIST_TAG = 'List';

const PRELOAD_MAX_AGE_MS = 250;
const PRELOAD_RETENTION_MS = 1000;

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

export function defineQuery(build, operation, tags = [LIST_TAG]) {
  return build.query({
    query: argument => ({ operation, argument }),
    providesTags: tags,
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
    providesTags: [LIST_TAG],
  });
}

/**
 * What a screen gets of a query. It leaves out the request's status, so a reread
 * renders nothing unless its data differs. RTK Query keeps the previous `data`
 * when a reread fails; that becomes `staleData`, so no screen shows it as current.
 */
export function selectScreenState({
  data,
  currentData,
  error,
  isError,
  hasNextPage,
}) {
  return {
    data: error ? undefined : data,
    staleData: error && currentData,
    isError,
    hasNextPage,
  };
}

/** Makes `selectScreenState` the default of every generated hook. */
const screenStateModule = {
  name: Symbol('screenState'),
  init: api => ({
    injectEndpoint(endpointName, { infiniteQueryOptions }) {
      const suffix = infiniteQueryOptions ? 'InfiniteQuery' : 'Query';
      const hookName = `use${capitalizeText(endpointName)}${suffix}`;
      const useQuery = api[hookName];
      api[hookName] = function useScreenQuery(argument, options) {
        return useQuery(argument, {
          selectFromResult: selectScreenState,
          ...options,
        });
      };
    },
  }),
};

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule(),
  screenStateModule,
);

/** Each module of ./subjects injects its own endpoints. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runRead,
  tagTypes: [LIST_TAG, DETAIL_TAG],
  // SQLite is local, so a result is kept only while a screen shows it.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** The action that rereads every query. */
export function invalidateRecords() {
  return queries.util.invalidateTags([DETAIL_TAG, LIST_TAG]);
}

/**
 * Reads a query for a screen that is about to open, so its first render has
 * data. By default it reuses a read that started with the same press.
 */
export function preloadQuery(
  store,
  endpointName,
  argument,
  maxAgeMs = PRELOAD_MAX_AGE_MS,
) {
  const { initiate, select } = queries.endpoints[endpointName];
  const { data, isSuccess, fulfilledTimeStamp } = select(argument)(
    store.getState(),
  );
  if (isSuccess && Date.now() - fulfilledTimeStamp < maxAgeMs) {
    return Promise.resolve(data);
  }
  const subscription = store.dispatch(
    initiate(argument, { forceRefetch: true }),
  );
  return subscription
    .unwrap()
    .finally(() => setTimeout(subscription.unsubscribe, PRELOAD_RETENTION_MS));
}
