import { CART_FULL_MESSAGE } from '../../domain/carts';
import { describeDueDate } from '../../domain/dateLabels';
import { canApplySheetAction } from '../../domain/sheetState';
import { joinDetails } from '../../utils/text';
import { describeUnknownCode } from '../ScanNotice';

function describeStatus(item, today) {
  switch (item.status) {
    case 'checked_out':
      return `checked out to ${item.borrower}. ${describeDueDate(
        item.dueDate,
        today,
      )}.`;
    case 'pending':
      return `pending on ${item.sheetNumber} for ${item.sheetBorrower}`;
    case 'retired':
      return 'retired';
    default:
      return 'not checked out';
  }
}

/** The ways to make an unavailable item available for this check-out. */
function listRecoveryActions(item, { onCheckIn, onOpenSheet, onTakeOffSheet }) {
  if (item.status === 'checked_out') {
    return [{ label: 'Check in and add', onPress: () => onCheckIn(item.id) }];
  }
  if (item.status !== 'pending') {
    return [];
  }
  return [
    { label: 'Open sheet', onPress: () => onOpenSheet(item.sheetId) },
    canApplySheetAction('removeItems', { state: item.sheetState }) && {
      label: 'Take off the sheet and add',
      onPress: () => onTakeOffSheet(item),
    },
  ];
}

/** The Notice props for the result of adding an item to a cart. */
export function describeCartResult(result, { cartType, today, handlers }) {
  const { outcome, item } = result;
  const isReturn = cartType === 'check_in';
  if (outcome === 'unknown') {
    return describeUnknownCode(result, {
      onAccept: handlers.onAccept,
      onCreate: !isReturn && handlers.onCreate,
    });
  }
  const itemLabel = joinDetails([item.name, item.assetTag]);
  switch (outcome) {
    case 'added':
      return { tone: 'success', message: `Added ${itemLabel}` };
    case 'duplicate':
      return {
        tone: 'warning',
        message: `${itemLabel} is already in the ${isReturn ? 'list' : 'cart'}`,
      };
    case 'full':
      return { tone: 'danger', message: CART_FULL_MESSAGE };
    default:
      return {
        tone: 'warning',
        message: `${itemLabel} is ${describeStatus(item, today)}`,
        actions: isReturn ? [] : listRecoveryActions(item, handlers),
      };
  }
}
