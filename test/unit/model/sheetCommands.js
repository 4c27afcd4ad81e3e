import { SIGN_OFF } from '../../support/operations';
import { assertEqual } from '../support/assertEqual';
import { takeSharedFiles } from '../support/files';
import { canAssignCart, commitCart } from './cartModel';
import { readCommit } from './commits';
import {
  correctBorrower,
  isAvailable,
  lendItems,
  recordBorrower,
} from './inventoryModel';
import {
  assignRows,
  getDisplayState,
  isUnsigned,
  listAssignedRows,
  removeFromSheet,
  unassignRows,
} from './sheetModel';

function toRequest(sheet) {
  return {
    type: 'checkout_request',
    sheet: sheet.number,
    borrower: sheet.borrower,
    due: sheet.dueDate,
    items: sheet.rows.map(({ assetTag, name }) => ({ assetTag, name })),
  };
}

function applyExport(environment, sheets, expectedContent) {
  const { text } = takeSharedFiles(environment).pop();
  assertEqual(JSON.parse(text), expectedContent);
  for (const sheet of sheets) {
    sheet.exportedAt = environment.inputs.getTimestamp();
    sheet.isExportCurrent = true;
  }
}

function defineCreationCommand(state) {
  return environment => {
    const { model, inputs, random } = environment;
    const details = inputs.pickDetails();
    const [firstRow] = model.carts.check_out.rows;

    function updateModel(result) {
      model.lastSheetNumber += 1;
      const sheet = {
        ...details,
        id: result.sheetId ?? result,
        number: `SH-${String(model.lastSheetNumber).padStart(4, '0')}`,
        borrower: model.borrowerNames[recordBorrower(model, details.borrower)],
        state,
        rows: [],
      };
      assignRows(
        sheet,
        commitCart(model, 'check_out', readCommit(environment)),
      );
      model.sheets.push(sheet);
      if (state === 'pending') {
        applyExport(environment, [sheet], toRequest(sheet));
      }
    }

    return (
      (firstRow || random.getBoolean(10)) && {
        item: firstRow?.item,
        argument: details,
        isAllowed:
          canAssignCart(model, 'check_out') &&
          details.dueDate >= inputs.getToday(),
        updateModel,
      }
    );
  };
}

/** A command that only a sheet that reads `state` allows. */
function defineStateCommand(state, createCommand) {
  return environment => {
    const sheet = environment.inputs.pickSheet(state);
    if (!sheet) {
      return null;
    }
    const { isAllowed = true, ...command } = createCommand(environment, sheet);
    return {
      sheet,
      item: sheet.rows[0]?.item,
      argument: sheet.id,
      ...command,
      isAllowed: isAllowed && getDisplayState(sheet) === state,
    };
  };
}

const DRAFT_COMMANDS = {
  createDraftSheet: defineCreationCommand('draft'),

  loadDraftIntoCart: defineStateCommand(
    'draft',
    ({ model, screens }, sheet) => ({
      updateModel() {
        const { borrower, dueDate, purpose, locationText } = sheet;
        model.carts.draft = {
          rows: sheet.rows.map(({ item, position }) => ({ item, position })),
          rejectedScans: [],
          details: { borrower, dueDate, purpose, locationText },
        };
        screens.openCart('draft');
      },
    }),
  ),

  updateDraftSheet: defineStateCommand('draft', (environment, sheet) => {
    const { model, inputs } = environment;
    const values = inputs.pickDetails();
    return {
      argument: { sheetId: sheet.id, values },
      isAllowed:
        canAssignCart(model, 'draft', sheet) &&
        values.dueDate >= inputs.getToday(),
      updateModel() {
        assignRows(sheet, commitCart(model, 'draft', readCommit(environment)));
        const borrowerId = correctBorrower(
          model,
          values.borrower,
          sheet.borrower,
        );
        Object.assign(sheet, values, {
          borrower: model.borrowerNames[borrowerId],
        });
      },
    };
  }),

  discardDraftSheet: defineStateCommand('draft', ({ model }, sheet) => ({
    updateModel() {
      unassignRows(sheet);
      model.sheets.splice(model.sheets.indexOf(sheet), 1);
    },
  })),

  submitSheet: defineStateCommand('draft', ({ inputs }, sheet) => ({
    isAllowed:
      sheet.rows.length > 0 &&
      sheet.rows.every(row => isAvailable(row.item)) &&
      sheet.dueDate >= inputs.getToday(),
    updateModel() {
      sheet.state = 'pending';
      assignRows(sheet, sheet.rows);
    },
  })),
};

const APPROVAL_COMMANDS = {
  createRequest: defineCreationCommand('pending'),

  removeSheetItems({ inputs }) {
    const item = inputs.pickItem(candidate => candidate.sheet);
    const sheet = item?.sheet;
    return (
      sheet && {
        item,
        sheet,
        argument: { sheetId: sheet.id, itemIds: [item.id] },
        isAllowed: isUnsigned(sheet),
        updateModel: () => removeFromSheet(sheet, [item]),
      }
    );
  },

  approveSheet: defineStateCommand('pending', ({ inputs }, sheet) => ({
    argument: { sheetId: sheet.id, values: SIGN_OFF },
    updateModel: () =>
      Object.assign(sheet, SIGN_OFF, {
        state: 'approved',
        signedAt: inputs.getTimestamp(),
      }),
  })),

  rejectSheet: defineStateCommand('pending', ({ inputs, random }, sheet) => {
    const values = {
      approverName: random.pickValue(['', 'Supervisor']),
      rejectionReason: random.pickValue(['', 'Needed on site']),
    };
    return {
      argument: { sheetId: sheet.id, values },
      updateModel() {
        const rejectedAt = inputs.getTimestamp();
        Object.assign(sheet, values, { state: 'rejected', rejectedAt });
        unassignRows(sheet);
      },
    };
  }),

  releaseSheet: defineStateCommand('approved', ({ inputs }, sheet) => ({
    updateModel() {
      sheet.releasedAt = inputs.getTimestamp();
      unassignRows(sheet);
    },
  })),

  fulfillSheet: defineStateCommand(
    'approved',
    ({ model, inputs, random }, sheet) => {
      const newDueDate = random.getBoolean() ? inputs.pickDueDate() : undefined;
      const dueDate = newDueDate ?? sheet.dueDate;
      return {
        argument: { sheetId: sheet.id, dueDate: newDueDate },
        isAllowed: dueDate >= inputs.getToday(),
        updateModel({ commitId, skippedItems }) {
          const rows = listAssignedRows(sheet);
          assertEqual(skippedItems.length, sheet.rows.length - rows.length);
          sheet.state = 'fulfilled';
          unassignRows(sheet);
          lendItems(
            model,
            rows,
            { ...sheet, dueDate, sheetId: sheet.id },
            { commitId, at: inputs.getTimestamp() },
          );
        },
      };
    },
  ),

  exportRequests(environment) {
    const { model, random } = environment;
    const selection = random.getBoolean()
      ? model.sheets.filter(() => random.getBoolean())
      : null;
    const sheets = (selection ?? model.sheets).filter(
      sheet => sheet.state === 'pending',
    );
    return (
      (sheets.length > 0 || random.getBoolean(10)) && {
        sheet: sheets[0],
        argument: { sheetIds: selection?.map(sheet => sheet.id) },
        isAllowed: sheets.length > 0,
        updateModel: () =>
          applyExport(environment, sheets, sheets.map(toRequest)),
      }
    );
  },
};

export const SHEET_COMMANDS = { ...DRAFT_COMMANDS, ...APPROVAL_COMMANDS };
