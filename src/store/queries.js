import { createApi } from '@reduxjs/toolkit/query/react';
import {
  getCartDetails,
  getCartRows,
  getRecentBorrowers,
  getRemainingLoans,
} from '../api/carts';
import { getItemCounts, listItems } from '../api/itemLists';
import { getItem, listItemHistory } from '../api/items';
import {
  getPendingSheetIds,
  getSheet,
  getSheetCounts,
  listSheets,
} from '../api/sheetLists';

/** Provided by every query; invalidating it rereads all that is on screen. */
export const RECORDS_TAG = 'Records';
export const REMAINING_LOANS_TAG = 'RemainingLoans';

async function runRead({ operation, argument }, { extra: context }) {
  try {
    return { data: await operation(context, argument) };
  } catch (error) {
    return { error: { message: error.message } };
  }
}

function defineEndpoints(build) {
  const defineQuery = (operation, otherTags = []) =>
    build.query({
      query: argument => ({ operation, argument }),
      providesTags: [RECORDS_TAG, ...otherTags],
    });

  const definePagedQuery = operation =>
    build.infiniteQuery({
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

  return {
    items: definePagedQuery(listItems),
    itemCounts: defineQuery(getItemCounts),
    item: defineQuery(getItem),
    itemHistory: definePagedQuery(listItemHistory),
    cartRows: defineQuery(getCartRows),
    cartDetails: defineQuery(getCartDetails),
    recentBorrowers: defineQuery(getRecentBorrowers),
    remainingLoans: defineQuery(getRemainingLoans, [REMAINING_LOANS_TAG]),
    sheets: definePagedQuery(listSheets),
    sheetCounts: defineQuery(getSheetCounts),
    sheet: defineQuery(getSheet),
    pendingSheetIds: defineQuery(getPendingSheetIds),
  };
}

export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runRead,
  tagTypes: [RECORDS_TAG, REMAINING_LOANS_TAG],
  // SQLite is local, so a result is kept only while a screen shows it.
  keepUnusedDataFor: 0,
  endpoints: defineEndpoints,
});

export const {
  useItemsInfiniteQuery,
  useItemCountsQuery,
  useItemQuery,
  useItemHistoryInfiniteQuery,
  useCartRowsQuery,
  useCartDetailsQuery,
  useRecentBorrowersQuery,
  useRemainingLoansQuery,
  useSheetsInfiniteQuery,
  useSheetCountsQuery,
  useSheetQuery,
  usePendingSheetIdsQuery,
} = queries;
