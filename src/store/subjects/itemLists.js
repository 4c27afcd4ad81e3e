import { getItemCounts, listItems } from '../../api/items/itemLists';
import { shareReminder } from '../../api/loans/reminderSharing';
import { definePagedQuery, defineQuery, queries } from '../queries';

export const ITEM_LIST_OPERATIONS = {
  getItemCounts: [getItemCounts],
  shareReminder: [shareReminder],
};

export const { useItemsInfiniteQuery, useItemCountsQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      items: definePagedQuery(build, listItems),
      itemCounts: defineQuery(build, getItemCounts),
    }),
  });
