import { AppError } from './AppError';

export const SHEET_STATE_LABELS = {
  draft: 'Draft',
  pending: 'Pending',
  approved: 'Approved',
  fulfilled: 'Fulfilled',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
  released: 'Released',
};

// `from` lists display states. An action without `to` keeps the stored state.
const SHEET_TRANSITIONS = {
  edit: { from: ['draft'], verb: 'edited' },
  discard: { from: ['draft'], verb: 'discarded' },
  removeItems: { from: ['draft', 'pending'], verb: 'changed' },
  submit: { from: ['draft'], to: 'pending', verb: 'submitted' },
  export: { from: ['pending'], verb: 'exported as a request' },
  approve: { from: ['pending'], to: 'approved', verb: 'approved' },
  reject: { from: ['pending'], to: 'rejected', verb: 'rejected' },
  withdraw: { from: ['pending'], to: 'rejected', verb: 'withdrawn' },
  fulfill: { from: ['approved'], to: 'fulfilled', verb: 'checked out' },
  release: { from: ['approved'], verb: 'released' },
  print: { from: ['approved', 'released', 'fulfilled'], verb: 'made a PDF' },
};

/**
 * The stored state, or one of two that are computed: `withdrawn`, for a sheet
 * closed by the removal of its last row, and `released`, for an approved sheet
 * that reserves no item.
 */
export function getDisplayState({ state, isWithdrawn, assignedCount }) {
  if (isWithdrawn) {
    return 'withdrawn';
  }
  return state === 'approved' && assignedCount === 0 ? 'released' : state;
}

/** Whether the sheet can still lead to a check-out. */
export function isSheetOpen(sheet) {
  return ['draft', 'pending', 'approved'].includes(getDisplayState(sheet));
}

export function canApplySheetAction(actionName, sheet) {
  return SHEET_TRANSITIONS[actionName].from.includes(getDisplayState(sheet));
}

/** Returns the state after the action, or throws if the sheet forbids it. */
export function requireSheetAction(actionName, sheet) {
  const { to = sheet.state, verb } = SHEET_TRANSITIONS[actionName];
  if (!canApplySheetAction(actionName, sheet)) {
    const state = getDisplayState(sheet);
    throw new AppError(
      `Invalid sheet transition: sheetId=${sheet.id} from=${state} action=${actionName}`,
      `${sheet.number} is ${
        state === 'draft' ? 'a draft' : state
      }, so it can't be ${verb}.`,
    );
  }
  return to;
}

/** Whether a pending sheet's last export holds the rows that it has now. */
export function isExportCurrent({ itemCount, exportedItemCount }) {
  return itemCount === exportedItemCount;
}

/** Whether a fulfilled sheet has a row that was skipped or has been undone. */
export function isPartlyFulfilled({ state, itemCount, checkoutCount }) {
  return state === 'fulfilled' && checkoutCount < itemCount;
}
