import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { itemSchema } from '../../domain/schemas';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { showErrorToast, showToast } from '../../shell/toasts';

/** The form of a stored `item`, or of a new one, which has no id. */
export function useItemForm(item) {
  const storedValues = useMemo(
    () => itemSchema.cast(item, { stripUnknown: true }),
    [item],
  );
  const form = useForm({
    defaultValues: storedValues,
    resolver: yupResolver(itemSchema),
  });
  const { reset } = form;
  const { defaultValues } = form.formState;

  // The `values` option would also reset, and so render, every field at mount.
  useEffect(() => {
    if (!shallowEqual(storedValues, defaultValues)) {
      reset(storedValues, { keepDirtyValues: true });
    }
  }, [reset, storedValues, defaultValues]);

  return form;
}

/**
 * Saves `form` over `itemId` or as a new item, and guards its changes.
 * `cartTarget` is the cart and the rejected scan that a new item is created for.
 */
export function useItemSave(form, { itemId, cartTarget }) {
  const operations = useOperations();
  const action = useAction({ hasBusyState: false });
  const { dirtyFields } = useFormState({ control: form.control });
  const hasChanges = Object.keys(dirtyFields).length > 0;
  const { exitScreen } = useUnsavedChangesGuard(hasChanges);

  async function saveItem(values) {
    try {
      const savedId = await operations.saveItem({ itemId, values });
      if (cartTarget) {
        await operations
          .addItemToCart({ ...cartTarget, itemId: savedId })
          .catch(showErrorToast);
      } else {
        showToast(`Saved ${values.name}.`);
      }
      exitScreen();
    } catch (error) {
      if (!error.details?.field) {
        throw error;
      }
      form.setError(
        error.details.field,
        { message: error.userMessage },
        { shouldFocus: true },
      );
    }
  }

  return {
    action,
    hasChanges,
    exitScreen,
    submitForm: () => action.runTask(form.handleSubmit(saveItem)),
  };
}
