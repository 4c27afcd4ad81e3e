import * as items from '../../api/items/items';
import { lookUpCode } from '../../api/items/scanning';
import * as corrections from '../../api/loans/corrections';
import { listUndoableItems, undoCommit } from '../../api/loans/undo';
import { refreshQueries, LOAN_CHANGE_EFFECTS } from '../effects';
import { definePagedQuery, defineQuery, DETAIL_TAG, queries } from '../queries';

export const ITEM_OPERATIONS = {
  saveItem: [items.saveItem, ...LOAN_CHANGE_EFFECTS],
  retireItem: [items.retireItem, refreshQueries],
  restoreItem: [items.restoreItem, refreshQueries],
  deleteItem: [items.deleteItem, refreshQueries],
  lookUpCode: [lookUpCode],
  changeDueDate: [corrections.changeDueDate, ...LOAN_CHANGE_EFFECTS],
  changeBorrower: [corrections.changeBorrower, ...LOAN_CHANGE_EFFECTS],
  changeCondition: [corrections.changeCondition, refreshQueries],
  markItemLost: [corrections.markItemLost, ...LOAN_CHANGE_EFFECTS],
  undoLoss: [corrections.undoLoss, ...LOAN_CHANGE_EFFECTS],
  listUndoableItems: [listUndoableItems],
  undoCommit: [undoCommit, ...LOAN_CHANGE_EFFECTS],
};

export const { useItemQuery, useItemHistoryInfiniteQuery } =
  queries.injectEndpoints({
    endpoints: build => ({
      item: defineQuery(build, items.getItem, [DETAIL_TAG]),
      itemHistory: definePagedQuery(build, items.listItemHistory),
    }),
  });
