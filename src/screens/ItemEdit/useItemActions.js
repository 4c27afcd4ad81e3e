import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../config/routes';
import {
  canTransition,
  formatItemLabel,
  requireTransition,
} from '../../domain/itemStatus';
import {
  describeReservation,
  describeSheetRemoval,
} from '../../domain/sheetLabels';
import { useDialogs } from '../../hooks/useDialogs';
import { useOpenCart } from '../../hooks/useOpenCart';
import { useResultToast } from '../../hooks/useResultToast';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { mapValues } from '../../utils/objects';
import { useCorrections } from './useCorrections';

// Each `value` is a status transition and a task of `useItemActions`.
const MORE_OPTIONS = [
  {
    value: 'changeCondition',
    label: 'Change condition',
    icon: 'Wrench',
    detail: 'It was repaired, or found damaged.',
  },
  {
    value: 'markLost',
    label: 'Mark as lost',
    icon: 'SearchX',
    detail: 'End the loan without a check-in.',
  },
  {
    value: 'undoLoss',
    label: 'Not lost after all',
    icon: 'User',
    detail: 'The borrower still has it. Resume the loan.',
  },
  {
    value: 'retire',
    label: 'Retire',
    icon: 'Archive',
    detail: 'Stop lending it and keep its record.',
  },
  {
    value: 'delete',
    label: 'Delete',
    icon: 'Trash2',
    color: 'danger',
    detail: 'Remove it from the inventory.',
  },
];

/** Retire and Delete are listed while blocked too, since the refusal names the next step. */
function listMoreOptions(item) {
  return MORE_OPTIONS.filter(
    ({ value }) =>
      canTransition(value, item) ||
      value === 'delete' ||
      (value === 'retire' && !canTransition('restore', item)),
  );
}

/** The press handlers of a stored item's screen, each run through `runTask`. */
export function useItemActions({ item, runTask, exitScreen }) {
  const navigation = useNavigation();
  const operations = useOperations();
  const showResult = useResultToast();
  const openCart = useOpenCart();
  const corrections = useCorrections(item);
  const { chooseOption, confirmAction } = useDialogs();
  const { id: itemId, sheetId } = item;
  const itemLabel = formatItemLabel(item);

  async function retireItem() {
    requireTransition('retire', [item]);
    const isConfirmed =
      !sheetId ||
      (await confirmAction({
        title: 'Retire this item?',
        message: `${itemLabel} is ${describeReservation(
          item,
        )}. ${describeSheetRemoval(item)}`,
        confirmLabel: 'Retire',
      }));
    if (isConfirmed) {
      await operations.retireItem(itemId);
      await showResult(`Retired ${item.name}.`);
    }
  }

  async function restoreItem() {
    await operations.restoreItem(itemId);
    await showResult(`${item.name} is available again.`);
  }

  async function deleteItem() {
    requireTransition('delete', [item]);
    const draftClause = sheetId ? ` and from draft ${item.sheetNumber}` : '';
    const isConfirmed = await confirmAction({
      title: 'Delete this item?',
      message: `${itemLabel} will be removed from the inventory${draftClause}. Its past loans stay in the history export. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await operations.deleteItem(itemId);
      showToast(`Deleted ${item.name}.`);
      exitScreen();
    }
  }

  const tasks = {
    ...corrections,
    retire: retireItem,
    restore: restoreItem,
    delete: deleteItem,
    checkOut: () => openCart('check_out', { itemId }),
    checkIn: () => openCart('check_in', { itemId }),
    openSheet: () => navigation.navigate(ROUTES.sheetDetail, { sheetId }),
    async openMoreOptions() {
      const choice = await chooseOption({
        title: item.name,
        options: listMoreOptions(item),
      });
      await tasks[choice]?.();
    },
  };
  return mapValues(tasks, task => () => runTask(task));
}
