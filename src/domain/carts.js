import { MAX_CART_ITEM_COUNT } from '../config/limits';
import { canTransition } from './itemStatus';

/**
 * The transition that each cart commits. `check_in` is the return list, and
 * `draft` holds the rows of a draft sheet while it is edited.
 */
const CART_TRANSITIONS = {
  check_out: 'checkOut',
  check_in: 'checkIn',
  draft: 'reserve',
};

export const CART_FULL_MESSAGE = `The list is full at ${MAX_CART_ITEM_COUNT} items. Finish these first.`;

export const SCAN_OUTCOME_HAPTICS = {
  added: 'tick',
  duplicate: 'warning',
  unavailable: 'warning',
  full: 'error',
  unknown: 'error',
};

function isEligibleForCart(cartType, item) {
  return canTransition(CART_TRANSITIONS[cartType], item);
}

export function getScanOutcome({ cartType, item, isInCart, isCartFull }) {
  if (!isEligibleForCart(cartType, item)) {
    return 'unavailable';
  }
  if (isInCart) {
    return 'duplicate';
  }
  return isCartFull ? 'full' : 'added';
}
