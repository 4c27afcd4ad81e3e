import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { shallowEqual, useSelector } from 'react-redux';
import { getRejectedScanName } from '../../domain/cartLabels';
import { formatItemLabel } from '../../domain/itemStatus';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { showErrorToast } from '../../shell/toasts';
import { selectDefaultDueDate, selectToday } from '../../store/deviceSlice';
import { formatCount, formatList } from '../../utils/text';

/**
 * The form of a cart's details, stored on every change. Its `dueDate` stays
 * null until the custodian chooses one, and is submitted as `defaultDueDate`.
 */
function useCartForm({ cart: { cartType, details }, readTime }, schema) {
  const { saveCartDetails } = useOperations();
  const today = useSelector(selectToday);
  const defaultDueDate = useSelector(selectDefaultDueDate);
  const formUpdateTime = useRef(readTime);

  const form = useForm({
    defaultValues: details,
    context: { today, defaultDueDate },
    resolver: (values, context, options) =>
      yupResolver(schema)(
        { ...values, dueDate: values.dueDate ?? context.defaultDueDate },
        context,
        options,
      ),
  });
  const { getValues, reset, subscribe } = form;

  // A reread follows whatever replaces the stored details, such as Discard.
  // One that started before the latest edit does not have that edit.
  useEffect(() => {
    if (readTime > formUpdateTime.current) {
      formUpdateTime.current = readTime;
      // A reset also clears the errors, so an unchanged form skips it.
      if (!shallowEqual(details, getValues())) {
        reset(details, { keepDefaultValues: true });
      }
    }
  }, [getValues, reset, details, readTime]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type === 'change') {
            formUpdateTime.current = Date.now();
            saveCartDetails({ cartType, details: { ...values } }).catch(
              showErrorToast,
            );
          }
        },
      }),
    [subscribe, saveCartDetails, cartType],
  );

  return form;
}

/**
 * Commits a cart. `createHandler(task)` gives a press handler that validates
 * `form`, asks about scans that were not added, and runs `task(values)`.
 */
export function useCartCommit(session, schema) {
  const { cart, action } = session;
  const { clearError } = action;
  const form = useCartForm(session, schema);
  const { getCart, getRejectedScans } = useOperations();
  const { confirmAction } = useDialogs();

  useEffect(clearError, [clearError, cart.rows.length]);

  async function confirmRejectedScans() {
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

  function createHandler(task) {
    const submitForm = form.handleSubmit(async values => {
      if (await confirmRejectedScans()) {
        await task(values);
      }
    });
    return () => action.runTask(submitForm);
  }

  return { form, createHandler };
}
