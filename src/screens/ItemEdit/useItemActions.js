import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../config/routes';
import { formatWeekdayDate } from '../../domain/dateLabels';
import { formatItemLabel, requireTransition } from '../../domain/itemStatus';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { mapValues } from '../../utils/objects';
import { showToast } from '../../shell/toasts';

const MORE_OPTIONS = {
  retire: {
    value: 'retire',
    label: 'Retire',
    icon: 'Archive',
    detail: 'Stop lending it and keep its record.',
  },
  restore: {
    value: 'restore',
    label: 'Restore',
    icon: 'ArchiveRestore',
    detail: 'Make it available again.',
  },
  delete: {
    value: 'delete',
    label: 'Delete',
    icon: 'Trash2',
    color: 'danger',
    detail: 'Remove it from the inventory.',
  },
};

/** The press handlers of a stored item's screen, each run through `runTask`. */
export function useItemActions({ item, runTask, exitScreen }) {
  const navigation = useNavigation();
  const operations = useOperations();
  const { chooseOption, confirmAction, pickDueDate } = useDialogs();

  async function openCart(cartType, routeName) {
    await operations.addItemToCart({ cartType, itemId: item.id });
    navigation.navigate(routeName);
  }

  function chooseDueDateScope() {
    if (item.checkoutLoanCount === 1) {
      return 'item';
    }
    return chooseOption({
      title: 'Change the due date of',
      options: [
        { value: 'item', label: 'This item only' },
        {
          value: 'checkout',
          label: `All ${item.checkoutLoanCount} items`,
          detail: `Everything that ${item.borrower} still has from this check-out.`,
        },
      ],
    });
  }

  async function changeDueDate() {
    const dueDate = await pickDueDate(item.dueDate);
    const scope = dueDate && (await chooseDueDateScope());
    if (scope) {
      const isWholeCheckout = scope === 'checkout';
      await operations.changeDueDate({
        itemId: item.id,
        dueDate,
        isWholeCheckout,
      });
      showToast(`Due date changed to ${formatWeekdayDate(dueDate)}.`);
    }
  }

  async function retireItem() {
    requireTransition('retire', [item]);
    const isConfirmed =
      !item.sheetId ||
      (await confirmAction({
        title: 'Retire this item?',
        message: `${formatItemLabel(item)} is on ${item.sheetNumber} for ${
          item.sheetBorrower
        }. Once retired, it won't go out with that sheet.`,
        confirmLabel: 'Retire',
      }));
    if (isConfirmed) {
      await operations.retireItem(item.id);
      showToast(`Retired ${item.name}.`);
    }
  }

  async function restoreItem() {
    await operations.restoreItem(item.id);
    showToast(`${item.name} is available again.`);
  }

  async function deleteItem() {
    requireTransition('delete', [item]);
    const draftClause = item.sheetId
      ? ` and from draft ${item.sheetNumber}`
      : '';
    const isConfirmed = await confirmAction({
      title: 'Delete this item?',
      message: `${formatItemLabel(
        item,
      )} will be removed from the inventory${draftClause}. Its past loans stay in the history export. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await operations.deleteItem(item.id);
      showToast(`Deleted ${item.name}.`);
      exitScreen();
    }
  }

  async function openMoreOptions() {
    const choice = await chooseOption({
      title: item.name,
      options: [
        item.status === 'retired' ? MORE_OPTIONS.restore : MORE_OPTIONS.retire,
        MORE_OPTIONS.delete,
      ],
    });
    const tasks = {
      retire: retireItem,
      restore: restoreItem,
      delete: deleteItem,
    };
    await tasks[choice]?.();
  }

  return mapValues(
    {
      startCheckout: () => openCart('check_out', ROUTES.checkout),
      startCheckin: () => openCart('check_in', ROUTES.checkin),
      changeDueDate,
      restoreItem,
      openMoreOptions,
    },
    task => () => runTask(task),
  );
}
