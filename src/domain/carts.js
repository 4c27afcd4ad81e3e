import { MAX_CART_ITEM_COUNT } from '../config/limits';
import { canTransition, listSourceStatuses } from './itemStatus';
import { canApplySheetAction } from './sheetState';

/**
 * The transition that each cart commits. `check_in` is the return list, and
 * `draft` holds the rows of a draft sheet while it is edited.
 */
const CART_TRANSITIONS = {
  check_out: 'checkOut',
  check_in: 'checkIn',
  draft: 'reserve',
};

export const SCAN_OUTCOME_HAPTICS = {
  added: 'tick',
  duplicate: 'warning',
  unavailable: 'warning',
  full: 'error',
  unknown: 'error',
};

/** The status of the items that a cart takes as they are. */
export function getSourceStatus(cartType) {
  return listSourceStatuses(CART_TRANSITIONS[cartType])[0];
}

/**
 * What a commit must do before it can take `item`: `none`, `handover` (check it
 * in) or `sheetRemoval`; null if it cannot take the item.
 */
export function getPrerequisite(cartType, item) {
  if (canTransition(CART_TRANSITIONS[cartType], item)) {
    return 'none';
  }
  if (canTransition('checkIn', item)) {
    return 'handover';
  }
  return cartType !== 'check_in' &&
    canTransition('release', item) &&
    canApplySheetAction('removeItems', { state: item.sheetState })
    ? 'sheetRemoval'
    : null;
}

/** Marks `item` as to be taken from its current loan or reservation. */
export function acceptPrerequisite(item) {
  return {
    ...item,
    sourceLoanSequence: item.loanSequence,
    sourceSheetId: canTransition('release', item) ? item.sheetId : null,
  };
}

/** As `getPrerequisite`, but null unless `row` is marked for that very loan or sheet. */
export function getAcceptedPrerequisite(cartType, row) {
  const prerequisite = getPrerequisite(cartType, row);
  const acceptances = {
    none: true,
    handover: row.sourceLoanSequence === row.loanSequence,
    sheetRemoval: row.sourceSheetId === row.sheetId,
  };
  return acceptances[prerequisite] ? prerequisite : null;
}

/** The rows that the commit will take off their sheets. */
export function listSheetRemovals({ cartType, rows }) {
  return rows.filter(
    row => getAcceptedPrerequisite(cartType, row) === 'sheetRemoval',
  );
}

/** `cartRow` is the item's row if the cart, of `rowCount` rows, has one. */
export function getScanOutcome({ cartType, item, cartRow, rowCount }) {
  if (!item) {
    return 'unknown';
  }
  if (!getAcceptedPrerequisite(cartType, cartRow ?? item)) {
    return 'unavailable';
  }
  if (cartRow) {
    return 'duplicate';
  }
  return rowCount >= MAX_CART_ITEM_COUNT ? 'full' : 'added';
}

/** Whether `cart` holds anything that was scanned or picked. */
export function isCartWaiting({ rows, rejectedScans }) {
  return rows.length + rejectedScans.length > 0;
}
