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
};

const STATUS_TRANSITIONS = {
  reserve: { from: ['available'], to: 'pending', verb: 'put on a sheet' },
  release: { from: ['pending'], to: 'available', verb: 'released' },
  checkOut: { from: ['available'], to: 'checked_out', verb: 'checked out' },
  fulfill: { from: ['pending'], to: 'checked_out', verb: 'checked out' },
  checkIn: { from: ['checked_out'], to: 'available', verb: 'checked in' },
  changeDueDate: {
    from: ['checked_out'],
    to: 'checked_out',
    verb: 'given a due date',
  },
  retire: { from: ['available', 'pending'], to: 'retired', verb: 'retired' },
  restore: { from: ['retired'], to: 'available', verb: 'restored' },
  delete: { from: ['available', 'retired'], to: null, verb: 'deleted' },
};

export function canTransition(transitionName, status) {
  return STATUS_TRANSITIONS[transitionName].from.includes(status);
}

export function formatItemLabel({ name, assetTag }) {
  return `${name} (${assetTag})`;
}

function describeConflict(item) {
  const statusLabel = STATUS_LABELS[item.status].toLowerCase();
  return `${formatItemLabel(item)} is ${statusLabel}`;
}

/** Returns the target status, or throws naming each item that cannot reach it. */
export function requireTransition(transitionName, items) {
  const { to, verb } = STATUS_TRANSITIONS[transitionName];
  const conflicts = items.filter(
    item => !canTransition(transitionName, item.status),
  );
  if (conflicts.length > 0) {
    const [{ id, status }] = conflicts;
    const causes = formatList(conflicts.map(describeConflict));
    const pronoun = conflicts.length === 1 ? 'it' : 'they';
    throw new AppError(
      `Invalid status transition: itemId=${id} from=${status} to=${to}`,
      `${causes}, so ${pronoun} can't be ${verb}.`,
      { itemIds: getIds(conflicts) },
    );
  }
  return to;
}

/** The stored status, or `overdue`, which is computed. */
export function getDisplayStatus({ status, dueDate }, today) {
  return status === 'checked_out' && isOverdue(dueDate, today)
    ? 'overdue'
    : status;
}
