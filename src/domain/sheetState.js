import { AppError } from './AppError';

/** In the order in which the Requests tab groups sheets. */
export const SHEET_STATE_LABELS = {
  pending: 'Pending',
  approved: 'Approved',
  draft: 'Draft',
  fulfilled: 'Fulfilled',
  rejected: 'Rejected',
};

export const SHEET_STATES = Object.keys(SHEET_STATE_LABELS);

// An action without `to` keeps the state.
const SHEET_TRANSITIONS = {
  edit: { from: ['draft'], verb: 'edited' },
  discard: { from: ['draft'], verb: 'discarded' },
  removeItems: { from: ['draft', 'pending'], verb: 'changed' },
  submit: { from: ['draft'], to: 'pending', verb: 'submitted' },
  export: { from: ['pending'], verb: 'exported as a request' },
  approve: { from: ['pending'], to: 'approved', verb: 'approved' },
  reject: { from: ['pending'], to: 'rejected', verb: 'rejected' },
  fulfill: { from: ['approved'], to: 'fulfilled', verb: 'checked out' },
  release: { from: ['approved'], verb: 'released' },
  print: { from: ['approved', 'released', 'fulfilled'], verb: 'made a PDF' },
};

/** A released sheet keeps its stored state, `approved`, but not its actions. */
function getEffectiveState({ state, releasedAt }) {
  return releasedAt ? 'released' : state;
}

export function canApplySheetAction(actionName, sheet) {
  return SHEET_TRANSITIONS[actionName].from.includes(getEffectiveState(sheet));
}

/** Returns the state after the action, or throws if the sheet forbids it. */
export function requireSheetAction(actionName, sheet) {
  const { to = sheet.state, verb } = SHEET_TRANSITIONS[actionName];
  if (!canApplySheetAction(actionName, sheet)) {
    const state = getEffectiveState(sheet);
    throw new AppError(
      `Invalid sheet transition: sheetId=${sheet.id} from=${state} action=${actionName}`,
      `${sheet.number} is ${
        state === 'draft' ? 'a draft' : state
      }, so it can't be ${verb}.`,
    );
  }
  return to;
}
