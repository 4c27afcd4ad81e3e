import { original } from '@reduxjs/toolkit';
import * as cartAdditions from '../../api/carts/cartAdditions';
import { checkInItems, checkOutItems } from '../../api/carts/cartCommits';
import * as carts from '../../api/carts/carts';
import { getBorrowerHints } from '../../api/loans/borrowers';
import { LOAN_CHANGE_EFFECTS, LOAN_START_EFFECTS } from '../effects';
import { defineQuery, LIST_TAG, queries } from '../queries';

const CART_TAG = 'Cart';
const CART_SUMMARY_TAG = 'CartSummary';

function invalidateCarts({ dispatch }) {
  dispatch(queries.util.invalidateTags([CART_TAG, CART_SUMMARY_TAG]));
}

/** Patches the cached cart, so that a scan rereads and re-renders no other row. */
async function applyCartChange({ dispatch, context, result }) {
  if (!result) {
    return;
  }
  const { cartType, itemIds, rows, rejectedScans } = result.change;
  const changedIds = new Set(itemIds);
  dispatch(
    queries.util.updateQueryData('cart', cartType, draft => {
      const cart = original(draft);
      return {
        ...cart,
        rejectedScans,
        rows: cart.rows
          .filter(row => !changedIds.has(row.id))
          .concat(rows)
          .sort((left, right) => left.cartSequence - right.cartSequence),
      };
    }),
  );
  await context.services.clock.waitUntilIdle();
  dispatch(queries.util.invalidateTags([CART_SUMMARY_TAG]));
}

export const CART_OPERATIONS = {
  getCart: [carts.getCart],
  getRejectedScans: [carts.getRejectedScans],
  scanIntoCart: [cartAdditions.scanIntoCart, applyCartChange],
  enterTypedCode: [cartAdditions.enterTypedCode, applyCartChange],
  addItemToCart: [cartAdditions.addItemToCart, applyCartChange],
  acceptRejectedScans: [cartAdditions.acceptRejectedScans, applyCartChange],
  addRemainingLoans: [cartAdditions.addRemainingLoans, applyCartChange],
  copySheetToCart: [cartAdditions.copySheetToCart, invalidateCarts],
  removeCartItems: [carts.removeCartItems, applyCartChange],
  dismissRejectedScans: [carts.dismissRejectedScans, applyCartChange],
  updateReturnRow: [carts.updateReturnRow, applyCartChange],
  saveCartDetails: [carts.saveCartDetails],
  saveInputMode: [carts.saveInputMode],
  discardCart: [carts.discardCart, invalidateCarts],
  checkOutItems: [checkOutItems, ...LOAN_START_EFFECTS],
  checkInItems: [checkInItems, ...LOAN_CHANGE_EFFECTS],
};

export const {
  useCartQuery,
  useCartCountsQuery,
  useBorrowerHintsQuery,
  useRemainingLoansQuery,
} = queries
  .enhanceEndpoints({ addTagTypes: [CART_TAG, CART_SUMMARY_TAG] })
  .injectEndpoints({
    endpoints: build => ({
      cart: defineQuery(build, carts.getCart, [LIST_TAG, CART_TAG]),
      cartCounts: defineQuery(build, carts.getCartCounts, [
        LIST_TAG,
        CART_SUMMARY_TAG,
      ]),
      remainingLoans: defineQuery(build, carts.getRemainingLoans, [
        LIST_TAG,
        CART_SUMMARY_TAG,
      ]),
      borrowerHints: defineQuery(build, getBorrowerHints),
    }),
  });
