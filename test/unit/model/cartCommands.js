import { assertEqual } from '../support/assertEqual';
import {
  addScan,
  canCommitCart,
  commitCart,
  createMarks,
  discardCart,
  findScannedItem,
  getPrerequisite,
} from './cartModel';
import {
  findCartRow,
  findItem,
  isAvailable,
  isLent,
  lendItems,
  removeFromCart,
  returnItem,
} from './inventoryModel';

function applyScan({ model, location }, cartType, scan, { outcome }) {
  const position = location.takePosition();
  assertEqual(outcome, addScan(model, cartType, { position, ...scan }));
}

/** Picks rows under "Not added". `takeScans()` removes them, oldest first. */
function pickRejectedScans({ model, inputs, screens }, isPicked) {
  const cartType = inputs.pickCartType();
  const cart = model.carts[cartType];
  const scans = cart.rejectedScans.filter(isPicked);
  const { rejectedScans } = screens.getCart(cartType);
  return {
    cartType,
    scanIds: scans.map(
      scan => rejectedScans[cart.rejectedScans.indexOf(scan)].id,
    ),
    takeScans() {
      cart.rejectedScans = cart.rejectedScans.filter(
        scan => !scans.includes(scan),
      );
      return scans.reverse();
    },
  };
}

const ADDITION_COMMANDS = {
  scanIntoCart(environment) {
    const { model, inputs, random } = environment;
    const cartType = inputs.pickCartType();
    const unavailableItem = inputs.pickItem(item => item.loan || item.sheet);
    const tag =
      (random.getBoolean() && unavailableItem?.assetTag) || inputs.pickTag();
    // One more character makes an unknown code that suggests the tag's item.
    const code = random.getBoolean(85)
      ? tag
      : `${tag}${random.pickValue('XY')}`;
    const item = findItem(model, code);
    const suggestion = item ? undefined : findItem(model, tag);
    return {
      item,
      argument: { cartType, code },
      updateModel: result =>
        applyScan(environment, cartType, { code, item, suggestion }, result),
    };
  },

  enterTypedCode(environment) {
    const cartType = environment.inputs.pickCartType();
    const code = environment.inputs.pickTag();
    const item = findItem(environment.model, code);
    return {
      argument: { cartType, code },
      updateModel: result =>
        item
          ? applyScan(environment, cartType, { code, item }, result)
          : assertEqual(result, null),
    };
  },

  addItemToCart(environment) {
    const { inputs } = environment;
    const cartType = inputs.pickCartType();
    const item = inputs.pickItem(
      cartType === 'check_in' ? isLent : isAvailable,
    );
    return (
      item && {
        item,
        argument: { cartType, itemId: item.id },
        updateModel: result =>
          applyScan(environment, cartType, { item }, result),
      }
    );
  },

  acceptRejectedScans(environment) {
    const { model, location, random } = environment;
    const { cartType, scanIds, takeScans } = pickRejectedScans(
      environment,
      scan =>
        (findScannedItem(model, scan) ||
          model.items.includes(scan.suggestion)) &&
        random.getBoolean(75),
    );

    function acceptScan(scan) {
      const { code, position, suggestion } = scan;
      const item = findScannedItem(model, scan);
      const row = item ? { item, ...createMarks(item) } : { item: suggestion };
      addScan(model, cartType, { ...row, code, position, suggestion });
    }

    return (
      scanIds.length > 0 && {
        argument: { cartType, scanIds },
        updateModel() {
          location.takePosition();
          takeScans().forEach(acceptScan);
        },
      }
    );
  },

  addRemainingLoans({ model, inputs, location }) {
    const loan = inputs.pickItem(isLent)?.loan;
    return (
      loan && {
        argument: { borrower: model.borrowerNames[loan.borrowerId] },
        updateModel({ addedCount }) {
          const position = location.takePosition();
          const items = model.items.filter(
            item =>
              item.loan?.borrowerId === loan.borrowerId &&
              !findCartRow(model, 'check_in', item),
          );
          items.forEach(item => addScan(model, 'check_in', { item, position }));
          assertEqual(addedCount, items.length);
        },
      }
    );
  },

  copySheetToCart({ model, inputs, location }) {
    const cartType = 'check_out';
    const { details } = model.carts[cartType];
    const sheet = inputs.pickSheet('rejected', 'withdrawn', 'released');
    return (
      sheet && {
        sheet,
        argument: { cartType, sheetId: sheet.id },
        updateModel() {
          if (!details.borrower) {
            details.borrower = sheet.borrower;
            details.purpose ||= sheet.purpose;
          }
          const position = location.takePosition();
          for (const row of sheet.rows) {
            const item = model.items.includes(row.item) ? row.item : undefined;
            addScan(model, cartType, { code: row.assetTag, item, position });
          }
        },
      }
    );
  },
};

const EDIT_COMMANDS = {
  removeCartItems({ model, inputs }) {
    const cartType = inputs.pickCartType();
    const { item } =
      inputs.pickRecord(
        model.carts[cartType].rows,
        row => !getPrerequisite(cartType, row) || row.item.sheet,
      ) ?? {};
    return (
      item && {
        item,
        argument: { cartType, itemIds: [item.id] },
        updateModel: () => removeFromCart(model, cartType, item),
      }
    );
  },

  dismissRejectedScans(environment) {
    const { takeScans, ...argument } = pickRejectedScans(environment, () =>
      environment.random.getBoolean(),
    );
    return argument.scanIds.length > 0 && { argument, updateModel: takeScans };
  },

  updateReturnRow({ model, inputs, random }) {
    const row = random.pickValue(model.carts.check_in.rows);
    const field = random.pickValue(['condition', 'note']);
    const changes = { [field]: inputs.pickConditionReport()[field] };
    return (
      row && {
        argument: { itemId: row.item.id, ...changes },
        updateModel: () => Object.assign(row, changes),
      }
    );
  },

  saveCartDetails({ model, inputs }) {
    const cartType = inputs.pickCartType();
    const details = inputs.pickDetails();
    return {
      argument: { cartType, details },
      updateModel: () => Object.assign(model.carts[cartType].details, details),
    };
  },

  discardCart({ model, inputs }) {
    const cartType = inputs.pickCartType();
    return {
      argument: { cartType },
      updateModel: () => discardCart(model, cartType),
    };
  },
};

const COMMIT_COMMANDS = {
  checkOutItems({ model, inputs, random }) {
    const details = inputs.pickDetails();
    const { rows } = model.carts.check_out;
    return (
      (rows.length > 0 || random.getBoolean(10)) && {
        item: rows[0]?.item,
        argument: details,
        isAllowed:
          canCommitCart(model, 'check_out') &&
          details.dueDate >= inputs.getToday(),
        updateModel({ commitId, loanCount }) {
          const commit = { commitId, at: inputs.getTimestamp() };
          commitCart(model, 'check_out', commit);
          lendItems(model, rows, details, commit);
          assertEqual(loanCount, rows.length);
        },
      }
    );
  },

  checkInItems({ model, inputs, random }) {
    const { locationText } = inputs.pickDetails();
    const { rows } = model.carts.check_in;
    return (
      (rows.length > 0 || random.getBoolean(10)) && {
        item: rows[0]?.item,
        argument: { locationText },
        isAllowed: canCommitCart(model, 'check_in'),
        updateModel({ commitId, returnCount }) {
          const commit = { commitId, at: inputs.getTimestamp() };
          rows.forEach(row => returnItem(model, row, locationText, commit));
          discardCart(model, 'check_in');
          assertEqual(returnCount, rows.length);
        },
      }
    );
  },
};

export const CART_COMMANDS = {
  ...ADDITION_COMMANDS,
  ...EDIT_COMMANDS,
  ...COMMIT_COMMANDS,
};
