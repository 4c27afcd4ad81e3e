import { getRejectedScanName } from '../../domain/cartLabels';
import { formatItemLabel } from '../../domain/itemStatus';
import { useBusyState } from '../../hooks/useBusyState';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { formatCount, formatList } from '../../utils/text';
import { Button } from '../buttons';
import { useCartEditor } from './CartContext';

/**
 * Validates the form of `session`, asks about scans that were not added, and
 * runs `task(values, answer)` unless the `answer` of `prompt` is falsy. It is
 * busy only while `task` runs.
 */
export function CommitButton({ session, prompt = () => true, task, ...props }) {
  const { cart, form, action } = session;
  const { isBusy, trackTask } = useBusyState();
  const { getCart, getRejectedScans } = useOperations();
  const { hasPendingEdit } = useCartEditor();
  const { confirmAction } = useDialogs();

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

  const submitForm = form.handleSubmit(async values => {
    const answer = (await confirmRejectedScans()) && (await prompt());
    if (answer) {
      await trackTask(() => task(values, answer));
    }
  });

  return (
    <Button
      isBusy={isBusy}
      onPress={() => action.runTask(submitForm)}
      {...props}
    />
  );
}
