import { useEffect } from 'react';
import { getRejectedScanName } from '../../domain/cartLabels';
import { formatItemLabel } from '../../domain/itemStatus';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { formatCount, formatList } from '../../utils/text';
import { useCartEditor } from './CartContext';

/**
 * Returns `createHandler(task)`, which gives a press handler that validates
 * `form`, asks about scans that were not added, and runs `task(values)`.
 */
export function useCartCommit({ cart, form, action }) {
  const { clearError } = action;
  const { getCart, getRejectedScans } = useOperations();
  const { hasPendingEdit } = useCartEditor();
  const { confirmAction } = useDialogs();

  useEffect(clearError, [clearError, cart.rows.length]);

  async function confirmRejectedScans() {
    if (cart.rejectedScans.length === 0 && !hasPendingEdit()) {
      return true;
    }
    // Read from the database, behind any scan that is still being stored.
    const scans = await getRejectedScans(cart.cartType);
    const names = scans.map(scan =>
      scan.item ? formatItemLabel(scan.item) : getRejectedScanName(scan),
    );
    return (
      scans.length === 0 ||
      // The commit itself refuses an empty cart.
      (await getCart(cart.cartType)).rows.length === 0 ||
      confirmAction({
        title: `${formatCount(
          scans.length,
          'scan was',
          'scans were',
        )} not added`,
        message: `${formatList(names)} won't be recorded.`,
        confirmLabel: `Leave ${scans.length === 1 ? 'it' : 'them'} out`,
        cancelLabel: 'Go back',
      })
    );
  }

  return function createHandler(task) {
    const submitForm = form.handleSubmit(async values => {
      if (await confirmRejectedScans()) {
        await task(values);
      }
    });
    return () => action.runTask(submitForm);
  };
}
