import { createApi } from '@reduxjs/toolkit/query/react';

/** Provided by every query; invalidating it rereads all that is on screen. */
export const RECORDS_TAG = 'Records';

async function runRead({ operation, argument }, { extra: context }) {
  try {
    return { data: await operation(context, argument) };
  } catch (error) {
    return { error: { message: error.message } };
  }
}

export function defineQuery(build, operation, otherTags = []) {
  return build.query({
    query: argument => ({ operation, argument }),
    providesTags: [RECORDS_TAG, ...otherTags],
  });
}

export function definePagedQuery(build, operation) {
  return build.infiniteQuery({
    query: ({ queryArg, pageParam }) => ({
      operation,
      argument: { ...queryArg, ...pageParam },
    }),
    infiniteQueryOptions: {
      initialPageParam: { cursor: null },
      getNextPageParam: ({ nextCursor }) =>
        nextCursor && { cursor: nextCursor },
    },
    providesTags: [RECORDS_TAG],
  });
}

/** Each module of ./subjects injects its own endpoints. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runRead,
  tagTypes: [RECORDS_TAG],
  // SQLite is local, so a result is kept only while a screen shows it.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
