import { deleteUnusedBorrower } from '../../db/borrowers';
import { selectCommitItems } from '../../db/itemTransactions';
import { AppError } from '../../domain/AppError';
import {
  canTransition,
  formatItemLabel,
  UNDO_TRANSITIONS,
} from '../../domain/itemStatus';
import { getIds } from '../../utils/arrays';
import { formatList } from '../../utils/text';
import { recordCorrection } from '../steps/corrections';
import { closeLoans, reopenLoans } from '../steps/loanTransitions';
import { getTimestamp } from '../support/time';

/** The items of the commit whose part in it can still be undone. */
export async function listUndoableItems({ database }, commitId) {
  const items = await database.runQuery(execute =>
    selectCommitItems(execute, commitId),
  );
  return items.filter(
    item =>
      item.latestCommitId === commitId &&
      canTransition(UNDO_TRANSITIONS[item.latestType], item),
  );
}

function assertLatestCommit(items, commitId) {
  if (items.length === 0) {
    throw new AppError(
      `No valid transaction to undo: commitId=${commitId}`,
      'That has already been undone.',
    );
  }
  const conflicts = items.filter(item => item.latestCommitId !== commitId);
  if (conflicts.length > 0) {
    const labels = formatList(conflicts.map(formatItemLabel));
    throw new AppError(
      `Commit is not the item's latest: commitId=${commitId} itemId=${conflicts[0].id}`,
      `${labels} went out or came back again since, so this can't be undone. Undo the later record first.`,
      { itemIds: getIds(conflicts) },
    );
  }
}

async function undoCheckouts(execute, change) {
  await recordCorrection(execute, 'undoCheckout', change);
  await closeLoans(execute, 'undoCheckout', change);
  for (const borrower of new Set(change.items.map(item => item.borrower))) {
    await deleteUnusedBorrower(execute, borrower);
  }
}

async function undoCheckins(execute, change) {
  await recordCorrection(execute, 'undoCheckin', change);
  await reopenLoans(execute, 'undoCheckin', change);
}

/** Undoes the commit for `itemIds`, or for all of its items, or changes nothing. */
export function undoCommit(context, { commitId, itemIds }) {
  return context.database.runTransaction(async execute => {
    const timestamp = getTimestamp(context);
    const selectItems = async () =>
      (await selectCommitItems(execute, commitId)).filter(
        item => !itemIds || itemIds.includes(item.id),
      );
    const items = await selectItems();
    assertLatestCommit(items, commitId);
    await undoCheckouts(execute, {
      items: items.filter(item => item.latestType === 'check_out'),
      timestamp,
    });
    // Only check-ins remain, including the first half of each handover.
    await undoCheckins(execute, { items: await selectItems(), timestamp });
  });
}
