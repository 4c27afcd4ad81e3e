import { getIds } from '../utils/arrays';
import { formatList } from '../utils/text';
import { AppError } from './AppError';
import { isOverdue } from './dueDates';

export const STATUS_LABELS = {
  available: 'Available',
  pending: 'Pending',
  checked_out: 'Checked out',
  overdue: 'Overdue',
  retired: 'Retired',
  lost: 'Lost',
};

const END_LOAN_ADVICE = 'Choose Check in or Mark as lost.';
const END_RESERVATION_ADVICE = 'Take it off its sheet first.';
const RESTORE_ADVICE = 'Restore it first.';

// `lost` is stored as `retired`. A transition without `to` keeps the status.
// `advice` is the next step after a refusal, by status.
const STATUS_TRANSITIONS = {
  reserve: { from: ['available'], to: 'pending', verb: 'put on a sheet' },
  release: { from: ['pending'], to: 'available', verb: 'released' },
  checkOut: { from: ['available'], to: 'checked_out', verb: 'checked out' },
  fulfill: { from: ['pending'], to: 'checked_out', verb: 'checked out' },
  checkIn: { from: ['checked_out'], to: 'available', verb: 'checked in' },
  retire: {
    from: ['available', 'pending'],
    to: 'retired',
    verb: 'retired',
    advice: { checked_out: END_LOAN_ADVICE },
  },
  restore: { from: ['retired', 'lost'], to: 'available', verb: 'restored' },
  delete: {
    from: ['available', 'retired', 'lost'],
    to: null,
    verb: 'deleted',
    advice: { checked_out: END_LOAN_ADVICE, pending: END_RESERVATION_ADVICE },
  },

  undoCheckout: {
    from: ['checked_out'],
    to: 'available',
    verb: 'taken off its loan',
  },
  undoCheckin: {
    from: ['available'],
    to: 'checked_out',
    verb: 'put back on loan',
    advice: { pending: END_RESERVATION_ADVICE, retired: RESTORE_ADVICE },
  },
  changeDueDate: { from: ['checked_out'], verb: 'given a due date' },
  changeBorrower: {
    from: ['checked_out'],
    to: 'checked_out',
    verb: 'given a borrower',
  },
  changeCondition: {
    from: ['available', 'pending', 'retired'],
    verb: 'given a condition here',
    advice: {
      checked_out: 'Set it when you check the item in.',
      retired: RESTORE_ADVICE,
    },
  },
  markLost: { from: ['checked_out'], to: 'retired', verb: 'marked as lost' },
  undoLoss: { from: ['lost'], to: 'checked_out', verb: 'put back on loan' },
};

/** The transition that undoes each type of item transaction. */
export const UNDO_TRANSITIONS = {
  check_out: 'undoCheckout',
  check_in: 'undoCheckin',
};

function getEffectiveStatus({ status, lostBy }) {
  return lostBy ? 'lost' : status;
}

export function canTransition(transitionName, item) {
  return STATUS_TRANSITIONS[transitionName].from.includes(
    getEffectiveStatus(item),
  );
}

export function listSourceStatuses(transitionName) {
  return STATUS_TRANSITIONS[transitionName].from;
}

export function formatItemLabel({ name, assetTag }) {
  return `${name} (${assetTag})`;
}

function describeConflict(item) {
  const statusLabel = STATUS_LABELS[getEffectiveStatus(item)].toLowerCase();
  return `${formatItemLabel(item)} is ${statusLabel}`;
}

/** Returns the target status, or throws naming each item that cannot reach it. */
export function requireTransition(transitionName, items) {
  const { to, verb, advice } = STATUS_TRANSITIONS[transitionName];
  const conflicts = items.filter(item => !canTransition(transitionName, item));
  if (conflicts.length > 0) {
    const [{ id, status }] = conflicts;
    const causes = formatList(conflicts.map(describeConflict));
    const isSingle = conflicts.length === 1;
    const sentences = [
      `${causes}, so ${isSingle ? 'it' : 'they'} can't be ${verb}.`,
      isSingle && advice?.[status],
    ];
    throw new AppError(
      `Invalid status transition: itemId=${id} from=${status} transition=${transitionName}`,
      sentences.filter(Boolean).join(' '),
      { itemIds: getIds(conflicts) },
    );
  }
  return to;
}

/** The stored status, or `overdue` or `lost`, which are computed. */
export function getDisplayStatus(item, today) {
  return item.status === 'checked_out' && isOverdue(item.dueDate, today)
    ? 'overdue'
    : getEffectiveStatus(item);
}
