import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { shallowEqual, useSelector } from 'react-redux';
import { useOperations } from '../../hooks/useRuntime';
import { showErrorToast } from '../../shell/toasts';
import { selectDefaultDueDate, selectToday } from '../../store/deviceSlice';

/**
 * The form of a cart's details, stored on every change. Its `dueDate` stays
 * null until the custodian chooses one, and is submitted as `defaultDueDate`.
 */
export function useCartForm({ cartType, details }, readTime, schema) {
  const { saveCartDetails } = useOperations();
  const today = useSelector(selectToday);
  const defaultDueDate = useSelector(selectDefaultDueDate);
  const formUpdateTime = useRef(readTime);

  const form = useForm({
    defaultValues: details,
    context: { today, defaultDueDate },
    resolver: (values, context, options) =>
      yupResolver(schema, undefined, { mode: 'sync' })(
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
