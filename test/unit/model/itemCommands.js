import { getItemId } from '../../support/operations';
import { readCommit } from './commits';
import {
  addCorrection,
  addItem,
  findItem,
  getStatus,
  lendItems,
  removeFromCart,
} from './inventoryModel';
import { removeFromSheet } from './sheetModel';

const IMPORTED_STATUSES = [
  ...Array(4).fill('available'),
  'checked_out',
  'retired',
];

function defineStatusCommand(allowedStatuses, applyChange) {
  return environment => {
    const isAllowed = item => allowedStatuses.includes(getStatus(item));
    const item = environment.inputs.pickItem(isAllowed);
    return (
      item && {
        item,
        argument: item.id,
        isAllowed: isAllowed(item),
        updateModel: () => applyChange(item, environment),
      }
    );
  };
}

function unassignItem(item) {
  if (item.sheet) {
    removeFromSheet(item.sheet, [item]);
  }
}

function createImportRows({ inputs, random }) {
  const rowsByTag = new Map();
  for (let index = 0; index < 4; index += 1) {
    const row = {
      ...inputs.pickFields(),
      status: random.pickValue(IMPORTED_STATUSES),
      condition: inputs.pickConditionReport().condition,
    };
    if (row.status === 'checked_out') {
      // A distinct time makes each restored loan a check-out of its own.
      const checkedOutAt = new Date(index).toISOString();
      const details = inputs.pickDetails();
      row.loan = {
        ...details,
        borrower: details.borrower.trim(),
        checkedOutAt,
      };
    }
    rowsByTag.set(row.assetTag.toUpperCase(), row);
  }
  return [...rowsByTag.values()];
}

export const ITEM_COMMANDS = {
  saveItem({ model, inputs, random }) {
    const item = random.getBoolean() ? inputs.pickItem() : undefined;
    const values = inputs.pickFields();
    return {
      item,
      argument: { itemId: item?.id, values },
      isAllowed: (findItem(model, values.assetTag) ?? item) === item,
      updateModel: id => Object.assign(item ?? addItem(model, { id }), values),
    };
  },

  retireItem: defineStatusCommand(['available', 'pending'], item => {
    item.isRetired = true;
    unassignItem(item);
  }),

  restoreItem: defineStatusCommand(['retired'], (item, { model, inputs }) => {
    if (item.loss) {
      addCorrection(model, item, {
        type: 'found',
        at: inputs.getTimestamp(),
        previousValue: item.loss.borrower,
      });
    }
    Object.assign(item, { isRetired: false, loss: null });
  }),

  deleteItem: defineStatusCommand(
    ['available', 'retired'],
    (item, { model }) => {
      unassignItem(item);
      for (const cartType of Object.keys(model.carts)) {
        removeFromCart(model, cartType, item);
      }
      model.items.splice(model.items.indexOf(item), 1);
    },
  ),

  importItems(environment) {
    const { model, random } = environment;
    const items = createImportRows(environment);
    const duplicatePolicy = random.pickValue(['skip', 'update']);

    function applyRow({ status, loan, ...fields }) {
      const storedItem = findItem(model, fields.assetTag);
      if (storedItem) {
        // "Update" keeps the stored spelling of the tag, the status and the loan.
        if (duplicatePolicy === 'update') {
          storedItem.name = fields.name;
        }
        return;
      }
      const item = addItem(model, {
        ...fields,
        id: getItemId(environment, fields.assetTag),
        isRetired: status === 'retired',
      });
      if (loan) {
        const { commitId } = readCommit(environment, item);
        lendItems(model, [{ item }], loan, { commitId, at: loan.checkedOutAt });
      }
    }

    return {
      argument: { items, duplicatePolicy },
      updateModel: () => items.forEach(applyRow),
    };
  },
};
