import { assertEqual } from '../support/assertEqual';
import {
  addCorrection,
  BORROWER_SPELLINGS,
  canUndo,
  correctBorrower,
  endLoan,
  isLent,
  listValidTransactions,
  reportCondition,
} from './inventoryModel';

const getSortedIds = items => items.map(item => item.id).sort();

/** A command on one item, which is refused unless `isEligible(item)`. */
function defineItemCommand(isEligible, createCommand) {
  return environment => {
    const item = environment.inputs.pickItem(isEligible);
    if (!item) {
      return null;
    }
    const at = environment.inputs.getTimestamp();
    const { isAllowed = true, ...command } = createCommand(
      environment,
      item,
      at,
    );
    return { ...command, item, isAllowed: isAllowed && isEligible(item) };
  };
}

/** `item`, or all that its borrower still has from the same commit. */
function listLoanScope(model, item, isWholeCheckout) {
  return (isWholeCheckout ? model.items : [item]).filter(
    ({ loan }) =>
      loan?.commitId === item.loan.commitId &&
      loan.borrowerId === item.loan.borrowerId,
  );
}

function recordLoanChange(model, item, change) {
  if (change.value !== change.previousValue) {
    addCorrection(model, item, change);
    item.loan.changes.push(change);
  }
}

/** Prefers a commit that can be undone. `items` have a valid transaction in it. */
function pickCommit({ model, inputs }) {
  const entry = inputs.pickRecord(
    model.history.filter(({ commitId }) => commitId),
    ({ item, commitId }) => canUndo(model, item, commitId),
  );
  const entries = listValidTransactions(
    model,
    ({ commitId }) => commitId === entry?.commitId,
  );
  return (
    entry && {
      commitId: entry.commitId,
      item: entry.item,
      items: model.items.filter(item => entries.some(row => row.item === item)),
    }
  );
}

/** A change of condition after the check-out is a record of its own, and stays. */
function restoreCondition(model, item, checkout) {
  const report = model.history
    .slice(model.history.indexOf(checkout))
    .findLast(entry => entry.item === item && entry.type === 'condition');
  if (report) {
    item.conditionNote = null;
    reportCondition(item, report.value, report.note);
  } else {
    item.condition = checkout.condition;
    item.conditionNote = checkout.conditionNote;
  }
}

function undoTransaction(model, entry, undoneAt) {
  const { item, checkout } = entry;
  entry.undoneAt = undoneAt;
  if (entry.type === 'check_out') {
    endLoan(model, item);
  } else {
    item.loan = checkout;
    restoreCondition(model, item, checkout);
  }
}

export const CORRECTION_COMMANDS = {
  listUndoableItems(environment) {
    const { commitId, items } = pickCommit(environment) ?? {};
    const isUndoable = item => canUndo(environment.model, item, commitId);
    return (
      commitId && {
        argument: commitId,
        updateModel: result =>
          assertEqual(
            getSortedIds(result),
            getSortedIds(items.filter(isUndoable)),
          ),
      }
    );
  },

  undoCommit(environment) {
    const { model, inputs, random } = environment;
    const commit = pickCommit(environment);
    if (!commit) {
      return null;
    }
    const { commitId } = commit;
    const isUndoable = item => canUndo(model, item, commitId);
    // The toast names no items; the history offers one, or all that still apply.
    const selection = random.pickValue([
      undefined,
      [commit.item],
      commit.items.filter(isUndoable),
    ]);
    const items = commit.items.filter(
      item => selection?.includes(item) ?? true,
    );
    return {
      item: commit.item,
      argument: { commitId, itemIds: selection && getSortedIds(selection) },
      isAllowed: items.length > 0 && items.every(isUndoable),
      updateModel: () =>
        listValidTransactions(
          model,
          entry => entry.commitId === commitId && items.includes(entry.item),
        )
          .reverse()
          .forEach(entry =>
            undoTransaction(model, entry, inputs.getTimestamp()),
          ),
    };
  },

  changeDueDate: defineItemCommand(
    isLent,
    ({ model, inputs, random }, item, at) => {
      const dueDate = inputs.pickDueDate();
      const isWholeCheckout = random.getBoolean();
      return {
        argument: { itemId: item.id, dueDate, isWholeCheckout },
        isAllowed: dueDate >= inputs.getToday(),
        updateModel() {
          for (const lentItem of listLoanScope(model, item, isWholeCheckout)) {
            recordLoanChange(model, lentItem, {
              type: 'due_date',
              at,
              previousValue: lentItem.loan.dueDate,
              value: dueDate,
            });
            lentItem.loan.dueDate = dueDate;
          }
        },
      };
    },
  ),

  changeBorrower: defineItemCommand(
    isLent,
    ({ model, inputs, random }, item, at) => {
      const borrower =
        item.loan && random.getBoolean(40)
          ? random.pickValue(BORROWER_SPELLINGS[item.loan.borrowerId])
          : inputs.pickBorrower();
      const isWholeCheckout = random.getBoolean();
      return {
        argument: { itemId: item.id, borrower, isWholeCheckout },
        updateModel() {
          const previousValue = model.borrowerNames[item.loan.borrowerId];
          const borrowerId = correctBorrower(model, borrower, previousValue);
          for (const lentItem of listLoanScope(model, item, isWholeCheckout)) {
            recordLoanChange(model, lentItem, {
              type: 'borrower',
              at,
              previousValue,
              value: model.borrowerNames[borrowerId],
            });
            lentItem.loan.borrowerId = borrowerId;
          }
        },
      };
    },
  ),

  // A lost item is not present, so its condition cannot be inspected.
  changeCondition: defineItemCommand(
    item => !item.loan && !item.loss,
    ({ model, inputs }, item, at) => {
      const { condition, note } = inputs.pickConditionReport();
      return {
        argument: { itemId: item.id, condition, note },
        updateModel() {
          addCorrection(model, item, {
            type: 'condition',
            at,
            previousValue: item.condition,
            value: condition,
            note: note || null,
          });
          reportCondition(item, condition, note);
        },
      };
    },
  ),

  markItemLost: defineItemCommand(isLent, ({ model, random }, item, at) => {
    const isWholeCheckout = random.getBoolean(30);
    return {
      argument: { itemId: item.id, isWholeCheckout },
      updateModel() {
        for (const lostItem of listLoanScope(model, item, isWholeCheckout)) {
          const { loan } = lostItem;
          const borrower = model.borrowerNames[loan.borrowerId];
          addCorrection(model, lostItem, {
            type: 'lost',
            at,
            previousValue: borrower,
          });
          loan.lostAt = at;
          endLoan(model, lostItem);
          Object.assign(lostItem, {
            isRetired: true,
            loss: { loan, borrower },
          });
        }
      },
    };
  }),

  undoLoss: defineItemCommand(
    item => item.loss !== null,
    ({ model }, item, at) => ({
      argument: item.id,
      updateModel() {
        const { loan, borrower: previousValue } = item.loss;
        addCorrection(model, item, { type: 'loss_undone', at, previousValue });
        loan.lostAt = null;
        Object.assign(item, { isRetired: false, loss: null, loan });
      },
    }),
  ),
};
