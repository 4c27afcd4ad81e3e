import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectDefaultDueDate, selectToday } from '../store/deviceSlice';
import { showErrorToast } from '../shell/toasts';
import { useOperations } from './useRuntime';

/**
 * The form of a cart's details, stored on every change. Its `dueDate` stays
 * null until the custodian chooses one, and is submitted as `defaultDueDate`.
 */
export function useCartForm(cartType, schema, storedDetails) {
  const { saveCartDetails } = useOperations();
  const today = useSelector(selectToday);
  const defaultDueDate = useSelector(selectDefaultDueDate);

  const form = useForm({
    defaultValues: storedDetails,
    context: { today, defaultDueDate },
    resolver: (values, context, options) =>
      yupResolver(schema)(
        { ...values, dueDate: values.dueDate ?? context.defaultDueDate },
        context,
        options,
      ),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type === 'change') {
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
