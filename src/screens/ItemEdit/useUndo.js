import { formatItemLabel } from '../../domain/itemStatus';
import { useDialogs } from '../../hooks/useDialogs';
import { useResultToast } from '../../hooks/useResultToast';
import { useOperations } from '../../hooks/useRuntime';
import { getIds } from '../../utils/arrays';
import { formatCount, formatList } from '../../utils/text';

function describeUndo({ name, returnedBy }) {
  return returnedBy
    ? `${name} will be out with ${returnedBy} again, as before.`
    : `${name} will be available, as if it had not gone out.`;
}

/** Returns `undoTransaction(row)`, which asks what to undo of a history row's commit. */
export function useUndo() {
  const { listUndoableItems, undoCommit } = useOperations();
  const showResult = useResultToast();
  const { chooseOption, confirmAction } = useDialogs();

  async function chooseItemIds({ commitId, itemId, type }) {
    const items = await listUndoableItems(commitId);
    const item = items.find(({ id }) => id === itemId);
    if (!item) {
      // `undoCommit` then refuses with the reason.
      return [itemId];
    }
    const title = `Undo this ${
      type === 'check_in' ? 'check-in' : 'check-out'
    }?`;
    if (items.length === 1) {
      const message = `${describeUndo(
        item,
      )} The record stays in its history, marked Undone.`;
      return (
        (await confirmAction({ title, message, confirmLabel: 'Undo' })) && [
          itemId,
        ]
      );
    }
    const scope = await chooseOption({
      title,
      options: [
        { value: 'item', label: 'This item only', detail: describeUndo(item) },
        {
          value: 'commit',
          label: `All ${items.length} items`,
          detail: `${formatList(items.map(formatItemLabel))}.`,
        },
      ],
    });
    return scope && getIds(scope === 'commit' ? items : [item]);
  }

  return async function undoTransaction(row) {
    const itemIds = await chooseItemIds(row);
    if (itemIds) {
      await undoCommit({ commitId: row.commitId, itemIds });
      await showResult(`Undone for ${formatCount(itemIds.length, 'item')}.`);
    }
  };
}
