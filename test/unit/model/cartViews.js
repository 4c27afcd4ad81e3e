import { getAcceptedPrerequisite } from '../../../src/domain/carts';
import { findScannedItem, getPrerequisite } from './cartModel';
import { findCartRow, getBorrowerId } from './inventoryModel';
import { getExpectedItem } from './itemViews';
import { sortRecords } from './matching';

/** The order in which "Add all" fills a return list is not specified. */
function orderRows(cartType, rows) {
  return cartType === 'check_in' ? sortRecords(rows) : rows;
}

function getExpectedRow(model, cartType, row) {
  return {
    ...getExpectedItem(model, row.item),
    prerequisite: getPrerequisite(cartType, row),
    ...(cartType === 'check_in' && {
      returnCondition: row.condition ?? null,
      returnNote: row.note || null,
    }),
  };
}

function getExpectedScan(model, scan) {
  const { code, suggestion } = scan;
  const item = findScannedItem(model, scan);
  if (item) {
    return { item: getExpectedItem(model, item) };
  }
  const isSuggested = model.items.includes(suggestion);
  return {
    item: null,
    code,
    suggestion: isSuggested ? { id: suggestion.id } : null,
  };
}

/** In the form of ITEM_VIEWS. */
export const CART_VIEWS = {
  cart: {
    getActual: ({ rows, rejectedScans }, cartType) => ({
      rejectedScans,
      rows: orderRows(cartType, rows).map(row => ({
        ...row,
        prerequisite: getAcceptedPrerequisite(cartType, row),
      })),
    }),
    getExpected(model, cartType) {
      const { rows, rejectedScans } = model.carts[cartType];
      return {
        rejectedScans: rejectedScans.map(scan => getExpectedScan(model, scan)),
        rows: orderRows(
          cartType,
          rows.map(row => getExpectedRow(model, cartType, row)),
        ),
      };
    },
  },

  cartCounts: {
    getExpected: ({ carts }, cartType) => ({
      rowCount: carts[cartType].rows.length,
      rejectedCount: carts[cartType].rejectedScans.length,
    }),
  },

  remainingLoans: {
    getActual: borrowers =>
      sortRecords(borrowers.flatMap(borrower => borrower.items)),
    getExpected(model) {
      const borrowerIds = model.carts.check_in.rows.map(
        row => row.item.loan.borrowerId,
      );
      return sortRecords(model.items)
        .filter(
          item =>
            borrowerIds.includes(item.loan?.borrowerId) &&
            !findCartRow(model, 'check_in', item),
        )
        .map(item => getExpectedItem(model, item));
    },
  },

  borrowerHints: {
    getActual: hints => ({ ...hints, names: [...hints.names].sort() }),
    getExpected({ borrowerNames, items }, typedName, today) {
      const borrowerId = getBorrowerId(typedName);
      return {
        names: Object.values(borrowerNames)
          .filter(name => !typedName || getBorrowerId(name) === borrowerId)
          .sort(),
        overdueCount: items.filter(
          ({ loan }) => loan?.borrowerId === borrowerId && loan.dueDate < today,
        ).length,
      };
    },
  },
};
