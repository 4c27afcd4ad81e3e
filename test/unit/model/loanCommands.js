import {
  addItemToCart,
  addRemainingLoans,
  checkInAndAdd,
  scanIntoCart,
} from '../../../src/api/carts/cartAdditions';
import { removeCartItems, updateReturnRow } from '../../../src/api/carts/carts';
import {
  checkInItems,
  checkOutItems,
} from '../../../src/api/carts/cartCommits';
import { changeDueDate } from '../../../src/api/loans/corrections';
import { assertEqual } from '../support/assertEqual';
import {
  addToCart,
  findCartRow,
  findItem,
  isAvailable,
  lendItems,
  removeFromCart,
  resolveBorrower,
  returnItem,
} from './inventoryModel';

const isLent = item => item.loan !== null;

export const LOAN_COMMANDS = {
  scanIntoCart({ context, model, inputs }) {
    const cartType = inputs.pickCartType();
    const code = inputs.pickTag();
    return {
      run: () => scanIntoCart(context, { cartType, code }),
      apply: ({ outcome }) =>
        assertEqual(outcome, addToCart(model, cartType, findItem(model, code))),
    };
  },

  addItemToCart({ context, model, inputs }) {
    const cartType = inputs.pickCartType();
    const item = inputs.pickItem(
      cartType === 'check_in' ? isLent : isAvailable,
    );
    return (
      item && {
        run: () => addItemToCart(context, { cartType, itemId: item.id }),
        apply: ({ outcome }) =>
          assertEqual(outcome, addToCart(model, cartType, item)),
      }
    );
  },

  removeCartItems({ context, model, inputs }) {
    const cartType = inputs.pickCartType();
    const item = inputs.pickItem(
      candidate =>
        findCartRow(model, cartType, candidate) &&
        (candidate.sheet || !isAvailable(candidate)),
    );
    return (
      item && {
        run: () => removeCartItems(context, { cartType, itemIds: [item.id] }),
        apply: () => removeFromCart(model, cartType, item),
      }
    );
  },

  updateReturnRow({ context, model, random }) {
    const row = random.pickValue(model.carts.check_in);
    const changes = {
      condition: random.pickValue(['ok', 'damaged', 'missing_part']),
      note: random.pickValue([null, 'Cracked']),
    };
    return (
      row && {
        run: () =>
          updateReturnRow(context, { itemId: row.item.id, ...changes }),
        apply: () => Object.assign(row, changes),
      }
    );
  },

  addRemainingLoans({ context, model, inputs }) {
    const borrower = inputs.pickItem(isLent)?.loan?.record.borrower;
    const items = model.items.filter(
      item => item.loan?.record.borrower === borrower,
    );
    return (
      borrower && {
        run: () => addRemainingLoans(context, borrower),
        apply: () => items.forEach(item => addToCart(model, 'check_in', item)),
      }
    );
  },

  checkInAndAdd({ context, model, inputs }) {
    const item = inputs.pickItem(isLent);
    return (
      item && {
        isAllowed: isLent(item),
        run: () =>
          checkInAndAdd(context, { cartType: 'check_out', itemId: item.id }),
        apply() {
          returnItem(model, item);
          addToCart(model, 'check_out', item);
        },
      }
    );
  },

  checkOutItems({ context, model, inputs }) {
    const details = inputs.pickDetails();
    const items = model.carts.check_out.map(row => row.item);
    return {
      isAllowed:
        items.length > 0 &&
        items.every(isAvailable) &&
        details.dueDate >= inputs.getToday(),
      run: () => checkOutItems(context, details),
      apply() {
        const borrower = resolveBorrower(model, details.borrower);
        lendItems(model, items, { ...details, borrower });
        model.carts.check_out = [];
      },
    };
  },

  checkInItems({ context, model }) {
    const rows = model.carts.check_in;
    return {
      isAllowed: rows.length > 0,
      run: () => checkInItems(context),
      apply: () => rows.forEach(row => returnItem(model, row.item)),
    };
  },

  changeDueDate({ context, model, inputs, random }) {
    const item = inputs.pickItem(isLent);
    const dueDate = inputs.pickDueDate();
    const isWholeCheckout = random.getBoolean();
    return (
      item && {
        isAllowed: isLent(item) && dueDate >= inputs.getToday(),
        run: () =>
          changeDueDate(context, { itemId: item.id, dueDate, isWholeCheckout }),
        apply() {
          for (const { loan } of isWholeCheckout ? model.items : [item]) {
            if (loan?.checkout === item.loan.checkout) {
              loan.record.dueDate = dueDate;
            }
          }
        },
      }
    );
  },
};
