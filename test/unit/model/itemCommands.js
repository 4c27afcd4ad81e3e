import { importItems } from '../../../src/api/data/inventoryImport';
import {
  deleteItem,
  restoreItem,
  retireItem,
  saveItem,
} from '../../../src/api/items/items';
import { getItemId } from '../../support/operations';
import {
  addItem,
  findItem,
  getStatus,
  lendItems,
  removeFromCart,
  resolveBorrower,
  takeOffSheet,
} from './inventoryModel';

function defineStatusCommand(runOperation, allowedStatuses, applyChange) {
  return ({ context, model, inputs }) => {
    const isAllowed = item => allowedStatuses.includes(getStatus(item));
    const item = inputs.pickItem(isAllowed);
    return (
      item && {
        isAllowed: isAllowed(item),
        run: () => runOperation(context, item.id),
        apply: () => applyChange(item, model),
      }
    );
  };
}

function createBackupRows({ context, inputs, random }) {
  const rowsByTag = new Map();
  for (let index = 0; index < 4; index += 1) {
    const row = {
      ...inputs.pickFields(),
      status: random.pickValue([
        'available',
        'available',
        'available',
        'retired',
        'checked_out',
      ]),
    };
    if (row.status === 'checked_out') {
      // A distinct time makes each restored loan a check-out of its own.
      const checkedOutAt = new Date(
        context.services.databaseFile.callCount * 4 + index,
      ).toISOString();
      row.loan = {
        borrower: 'Zoë',
        dueDate: inputs.pickDueDate(),
        checkedOutAt,
      };
    }
    rowsByTag.set(row.assetTag.toUpperCase(), row);
  }
  return [...rowsByTag.values()];
}

export const ITEM_COMMANDS = {
  createItem({ context, model, inputs }) {
    const values = inputs.pickFields();
    return {
      isAllowed: !findItem(model, values.assetTag),
      run: () => saveItem(context, { values }),
      apply: id => addItem(model, { id, ...values }),
    };
  },

  editItem({ context, model, inputs }) {
    const item = inputs.pickItem();
    const values = inputs.pickFields();
    return (
      item && {
        isAllowed: (findItem(model, values.assetTag) ?? item) === item,
        run: () => saveItem(context, { itemId: item.id, values }),
        apply: () => Object.assign(item, values),
      }
    );
  },

  retireItem: defineStatusCommand(
    retireItem,
    ['available', 'pending'],
    item => {
      item.isRetired = true;
      takeOffSheet(item);
    },
  ),

  restoreItem: defineStatusCommand(restoreItem, ['retired'], item => {
    item.isRetired = false;
  }),

  deleteItem: defineStatusCommand(
    deleteItem,
    ['available', 'retired'],
    (item, model) => {
      takeOffSheet(item);
      removeFromCart(model, 'check_out', item);
      model.items.splice(model.items.indexOf(item), 1);
    },
  ),

  importItems(environment) {
    const { context, model, random } = environment;
    const items = createBackupRows(environment);
    const duplicatePolicy = random.pickValue(['skip', 'update']);
    function applyRow({ name, assetTag, status, loan }) {
      const storedItem = findItem(model, assetTag);
      if (storedItem) {
        Object.assign(
          storedItem,
          duplicatePolicy === 'update' && { name, assetTag },
        );
        return;
      }
      const id = getItemId(context, assetTag);
      const item = addItem(model, {
        id,
        name,
        assetTag,
        isRetired: status === 'retired',
      });
      if (loan) {
        resolveBorrower(model, loan.borrower);
        lendItems(model, [item], loan);
      }
    }
    return {
      run: () => importItems(context, { items, duplicatePolicy }),
      apply: () => items.forEach(applyRow),
    };
  },
};
