import {
  fulfillSheet,
  rejectSheet,
  releaseSheet,
  removeSheetItems,
} from '../../../src/api/sheets/approvals';
import {
  addItemToCart,
  takeOffSheetAndAdd,
} from '../../../src/api/carts/cartAdditions';
import { removeCartItems } from '../../../src/api/carts/carts';
import {
  createDraftSheet,
  discardDraftSheet,
  loadDraftIntoCart,
  submitSheet,
  updateDraftSheet,
} from '../../../src/api/sheets/draftSheets';
import {
  createRequest,
  exportRequests,
} from '../../../src/api/sheets/sheetExports';
import { signSheet } from '../../support/operations';
import { assertEqual } from '../support/assertEqual';
import { takeSharedFiles } from '../support/files';
import {
  addToCart,
  assignItems,
  getAssignedItems,
  isAvailable,
  isUnsignedOpen,
  lendItems,
  resolveBorrower,
  takeOffSheet,
  unassignItems,
} from './inventoryModel';

function isValidSheet({ inputs }, items, { dueDate }, sheet = null) {
  return (
    items.length > 0 &&
    dueDate >= inputs.getToday() &&
    items.every(item => isAvailable(item) && [null, sheet].includes(item.sheet))
  );
}

function fillSheet(model, sheet, items, details) {
  Object.assign(sheet, details, {
    borrower: resolveBorrower(model, details.borrower),
  });
  assignItems(model, sheet, items);
}

function defineCreationCommand(runOperation, state) {
  return environment => {
    const { context, model, inputs } = environment;
    const items = model.carts.check_out.map(row => row.item);
    const details = inputs.pickDetails();
    return {
      isAllowed: isValidSheet(environment, items, details),
      run: () => runOperation(context, details),
      apply(result) {
        model.lastSheetNumber += 1;
        const sheet = {
          id: result.sheetId ?? result,
          number: `SH-${String(model.lastSheetNumber).padStart(4, '0')}`,
          state,
          rows: [],
          isExported: state === 'pending',
          isReleased: false,
        };
        fillSheet(model, sheet, items, details);
        model.sheets.push(sheet);
        model.carts.check_out = [];
      },
    };
  };
}

/** A command that only an unreleased sheet in `state` allows. */
function defineStateCommand(state, createCommand) {
  return environment => {
    const sheet = environment.inputs.pickSheet(state);
    if (!sheet) {
      return null;
    }
    const items = getAssignedItems(environment.model, sheet);
    const { isAllowed = true, ...command } = createCommand(
      environment,
      sheet,
      items,
    );
    return {
      ...command,
      isAllowed: isAllowed && sheet.state === state && !sheet.isReleased,
    };
  };
}

function defineRemovalCommand(runOperation, applyAddition) {
  return ({ context, model, inputs }) => {
    const item = inputs.pickItem(candidate => candidate.sheet);
    return (
      item?.sheet && {
        isAllowed: isUnsignedOpen(item.sheet),
        run: () => runOperation(context, item.sheet.id, item.id),
        apply() {
          takeOffSheet(item);
          applyAddition?.(model, 'check_out', item);
        },
      }
    );
  };
}

export const SHEET_COMMANDS = {
  createDraftSheet: defineCreationCommand(createDraftSheet, 'draft'),
  createRequest: defineCreationCommand(createRequest, 'pending'),

  removeSheetItems: defineRemovalCommand((context, sheetId, itemId) =>
    removeSheetItems(context, { sheetId, itemIds: [itemId] }),
  ),
  takeOffSheetAndAdd: defineRemovalCommand(
    (context, sheetId, itemId) =>
      takeOffSheetAndAdd(context, { cartType: 'check_out', sheetId, itemId }),
    addToCart,
  ),

  updateDraftSheet: defineStateCommand(
    'draft',
    (environment, sheet, storedItems) => {
      const { context, model, inputs, random } = environment;
      const details = inputs.pickDetails();
      const removedItems = storedItems.filter(() => random.getBoolean(30));
      const addedItems = model.items.filter(
        item => isAvailable(item) && random.getBoolean(15),
      );
      const items = [
        ...new Set([
          ...storedItems.filter(item => !removedItems.includes(item)),
          ...addedItems,
        ]),
      ];
      return {
        isAllowed: isValidSheet(environment, items, details, sheet),
        async run() {
          const cartType = 'draft';
          await loadDraftIntoCart(context, sheet.id);
          await removeCartItems(context, {
            cartType,
            itemIds: removedItems.map(item => item.id),
          });
          for (const item of addedItems) {
            await addItemToCart(context, { cartType, itemId: item.id });
          }
          await updateDraftSheet(context, {
            sheetId: sheet.id,
            values: details,
          });
        },
        apply: () => fillSheet(model, sheet, items, details),
      };
    },
  ),

  discardDraftSheet: defineStateCommand(
    'draft',
    ({ context, model }, sheet) => ({
      run: () => discardDraftSheet(context, sheet.id),
      apply() {
        unassignItems(model, sheet);
        model.sheets.splice(model.sheets.indexOf(sheet), 1);
      },
    }),
  ),

  submitSheet: defineStateCommand('draft', (environment, sheet, items) => ({
    isAllowed: isValidSheet(environment, items, sheet, sheet),
    run: () => submitSheet(environment.context, sheet.id),
    apply() {
      sheet.state = 'pending';
      assignItems(environment.model, sheet, items);
    },
  })),

  approveSheet: defineStateCommand('pending', ({ context }, sheet) => ({
    run: () => signSheet(context, sheet.id),
    apply: () => Object.assign(sheet, { state: 'approved' }),
  })),

  rejectSheet: defineStateCommand('pending', ({ context, model }, sheet) => ({
    run: () => rejectSheet(context, sheet.id),
    apply: () =>
      unassignItems(model, Object.assign(sheet, { state: 'rejected' })),
  })),

  releaseSheet: defineStateCommand('approved', ({ context, model }, sheet) => ({
    run: () => releaseSheet(context, sheet.id),
    apply: () =>
      unassignItems(model, Object.assign(sheet, { isReleased: true })),
  })),

  fulfillSheet: defineStateCommand(
    'approved',
    ({ context, model, inputs, random }, sheet, items) => {
      const newDueDate = random.getBoolean() ? inputs.pickDueDate() : undefined;
      const dueDate = newDueDate ?? sheet.dueDate;
      return {
        isAllowed: items.length > 0 && dueDate >= inputs.getToday(),
        run: () =>
          fulfillSheet(context, { sheetId: sheet.id, dueDate: newDueDate }),
        apply({ skippedItems }) {
          assertEqual(skippedItems.length, sheet.rows.length - items.length);
          sheet.state = 'fulfilled';
          unassignItems(model, sheet);
          lendItems(model, items, { ...sheet, dueDate, sheetId: sheet.id });
        },
      };
    },
  ),

  exportRequests({ context, model, random }) {
    const selection = random.getBoolean()
      ? model.sheets.filter(() => random.getBoolean())
      : null;
    const sheets = (selection ?? model.sheets).filter(
      sheet => sheet.state === 'pending',
    );
    return {
      isAllowed: sheets.length > 0,
      run: () =>
        exportRequests(context, {
          sheetIds: selection?.map(sheet => sheet.id),
        }),
      apply() {
        assertEqual(
          JSON.parse(takeSharedFiles(context).pop().text),
          sheets.map(sheet => ({
            type: 'checkout_request',
            sheet: sheet.number,
            borrower: sheet.borrower,
            due: sheet.dueDate,
            items: sheet.rows.map(({ assetTag, name }) => ({ assetTag, name })),
          })),
        );
        sheets.forEach(sheet => Object.assign(sheet, { isExported: true }));
      },
    };
  },
};
