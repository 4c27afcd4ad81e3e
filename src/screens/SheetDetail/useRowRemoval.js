import { useCallback } from 'react';
import {
  describeSheetRemoval,
  isLastSheetItem,
} from '../../domain/sheetLabels';
import { useDialogs } from '../../hooks/useDialogs';
import { useResultToast } from '../../hooks/useResultToast';
import { useOperations } from '../../hooks/useRuntime';

/** Returns `removeRow(row)`, which asks first if that would withdraw the sheet. */
export function useRowRemoval(sheetId, runTask) {
  const { removeSheetItems } = useOperations();
  const showResult = useResultToast();
  const { confirmAction } = useDialogs();
  return useCallback(
    row =>
      runTask(async () => {
        const isReserved = row.item.sheetState === 'pending';
        const isConfirmed =
          !(isReserved && isLastSheetItem(row.item)) ||
          (await confirmAction({
            title: `Remove ${row.name}?`,
            message: describeSheetRemoval(row.item),
            confirmLabel: 'Remove',
            isDestructive: true,
          }));
        if (isConfirmed) {
          await removeSheetItems({ sheetId, itemIds: [row.id] });
          if (isReserved) {
            // Until the reread, the last row would not be known as the last.
            await showResult(`${row.name} is available again.`);
          }
        }
      }),
    [runTask, confirmAction, removeSheetItems, showResult, sheetId],
  );
}
