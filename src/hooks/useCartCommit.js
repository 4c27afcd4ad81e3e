import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../shell/toasts';
import { useAction } from './useAction';
import { useCartForm } from './useCartForm';
import { useOperations } from './useRuntime';

// An invalid text field takes the focus, which scrolls to it; this field cannot.
function reportDueDateError({ dueDate }) {
  if (dueDate) {
    showToast(dueDate.message, 'warning');
  }
}

/**
 * Commits a cart. `createHandler(task)` gives a press handler that validates
 * `form` and runs `task(values)`. `listProps` go on the CartList and `barProps`
 * on the ActionBar.
 */
export function useCartCommit({ cartType, rows, storedDetails }, schema) {
  const form = useCartForm(cartType, schema, storedDetails);
  const { removeCartItems } = useOperations();
  const action = useAction();
  const { clearError } = action;

  useEffect(clearError, [clearError, rows.length]);

  function createHandler(task) {
    const submitForm = form.handleSubmit(values => {
      Keyboard.dismiss();
      return task(values);
    }, reportDueDateError);
    return () => action.runTask(submitForm);
  }

  return {
    form,
    isRunning: action.isRunning,
    createHandler,
    listProps: { cartType, rows, isSaving: action.isRunning },
    barProps: {
      action,
      onRemoveItems: itemIds => removeCartItems({ cartType, itemIds }),
    },
  };
}
