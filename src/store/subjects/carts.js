import * as cartAdditions from '../../api/carts/cartAdditions';
import { checkInItems, checkOutItems } from '../../api/carts/cartCommits';
import * as carts from '../../api/carts/carts';
import {
  applyCartAddition,
  applyCartRemoval,
  applyReturnRowUpdate,
  clearFailedScan,
  REMAINING_LOANS_TAG,
  rereadAfterLocation,
} from '../cartEffects';
import {
  invalidateRecords,
  requestNotificationPermission,
  updateReminders,
} from '../effects';
import { defineQuery, queries } from '../queries';

export const CART_OPERATIONS = {
  scanIntoCart: [
    cartAdditions.scanIntoCart,
    applyCartAddition,
    clearFailedScan,
  ],
  addItemToCart: [cartAdditions.addItemToCart, applyCartAddition],
  checkInAndAdd: [
    cartAdditions.checkInAndAdd,
    applyCartAddition,
    invalidateRecords,
    updateReminders,
  ],
  takeOffSheetAndAdd: [
    cartAdditions.takeOffSheetAndAdd,
    applyCartAddition,
    invalidateRecords,
  ],
  addRemainingLoans: [
    cartAdditions.addRemainingLoans,
    invalidateRecords,
    rereadAfterLocation,
  ],
  removeCartItems: [carts.removeCartItems, applyCartRemoval],
  updateReturnRow: [carts.updateReturnRow, applyReturnRowUpdate],
  saveCartDetails: [carts.saveCartDetails],
  checkOutItems: [
    checkOutItems,
    invalidateRecords,
    updateReminders,
    requestNotificationPermission,
  ],
  checkInItems: [checkInItems, invalidateRecords, updateReminders],
};

export const {
  useCartRowsQuery,
  useCartDetailsQuery,
  useRecentBorrowersQuery,
  useRemainingLoansQuery,
} = queries
  .enhanceEndpoints({ addTagTypes: [REMAINING_LOANS_TAG] })
  .injectEndpoints({
    endpoints: build => ({
      cartRows: defineQuery(build, carts.getCartRows),
      cartDetails: defineQuery(build, carts.getCartDetails),
      recentBorrowers: defineQuery(build, carts.getRecentBorrowers),
      remainingLoans: defineQuery(build, carts.getRemainingLoans, [
        REMAINING_LOANS_TAG,
      ]),
    }),
  });
