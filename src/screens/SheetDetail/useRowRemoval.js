import { useCallback } from 'react';
import {
  describeSheetRemoval,
  isLastSheetItem,
} from '../../domain/sheetLabels';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';

/** Returns `removeRow(row)`, which asks first if that would withdraw the sheet. */
export function useRowRemoval(sheetId, runTask) {
  const { removeSheetItems } = useOperations();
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
            showToast(`${row.name} is available again.`);
          }
        }
      }),
    [runTask, confirmAction, removeSheetItems, sheetId],
  );
}
