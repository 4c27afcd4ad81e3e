import { insertCorrections } from '../../db/corrections';
import { requireTransition } from '../../domain/itemStatus';

// For each correcting transition: its stored type, and the fields of the item
// that hold the corrected transaction and the previous value.
const CORRECTIONS = {
  undoCheckout: { type: 'undo', sequenceField: 'latestSequence' },
  undoCheckin: { type: 'undo', sequenceField: 'latestSequence' },
  changeDueDate: {
    type: 'due_date',
    sequenceField: 'loanSequence',
    valueField: 'dueDate',
  },
  changeBorrower: {
    type: 'borrower',
    sequenceField: 'loanSequence',
    valueField: 'borrower',
  },
  changeCondition: { type: 'condition', valueField: 'condition' },
  markLost: {
    type: 'lost',
    sequenceField: 'loanSequence',
    valueField: 'borrower',
  },
  undoLoss: {
    type: 'loss_undone',
    sequenceField: 'latestSequence',
    valueField: 'lostBy',
  },
  restore: { type: 'found', valueField: 'lostBy' },
};

/**
 * Throws unless every item allows the transition, and adds a line to the history
 * of each. `items` are as they were before the correction.
 */
export function recordCorrection(
  execute,
  transitionName,
  { items, timestamp, value, note },
) {
  requireTransition(transitionName, items);
  const { type, sequenceField, valueField } = CORRECTIONS[transitionName];
  const corrections = items.map(item => ({
    itemId: item.id,
    transactionSequence: item[sequenceField],
    previousValue: item[valueField],
    value,
    note,
  }));
  return insertCorrections(execute, type, corrections, timestamp);
}
