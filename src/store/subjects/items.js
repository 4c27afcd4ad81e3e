import * as items from '../../api/items/items';
import { lookUpCode } from '../../api/items/scanning';
import * as corrections from '../../api/loans/corrections';
import { listUndoableItems, undoCommit } from '../../api/loans/undo';
import { invalidateRecords, updateReminders } from '../effects';
import { definePagedQuery, defineQuery, DETAIL_TAG, queries } from '../queries';

export const ITEM_OPERATIONS = {
  saveItem: [items.saveItem, invalidateRecords, updateReminders],
  retireItem: [items.retireItem, invalidateRecords],
  restoreItem: [items.restoreItem, invalidateRecords],
  deleteItem: [items.deleteItem, invalidateRecords],
  lookUpCode: [lookUpCode],
  changeDueDate: [
    corrections.changeDueDate,
    invalidateRecords,
    updateReminders,
  ],
  changeBorrower: [
    corrections.changeBorrower,
    invalidateRecords,
    updateReminders,
  ],
  changeCondition: [corrections.changeCondition, invalidateRecords],
  markItemLost: [corrections.markItemLost, invalidateRecords, updateReminders],
  undoLoss: [corrections.undoLoss, invalidateRecords, updateReminders],
  listUndoableItems: [listUndoableItems],
  undoCommit: [undoCommit, invalidateRecords, updateReminders],
};

export const { useItemQuery, useItemHistoryInfiniteQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      item: defineQuery(build, items.getItem, [DETAIL_TAG]),
      itemHistory: definePagedQuery(build, items.listItemHistory),
    }),
  });
