import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../utils/toasts';
import { useAction } from './useAction';
import { useOperations } from './useRuntime';

// An invalid text field takes the focus, which scrolls to it; this field cannot.
function reportDueDateError({ dueDate }) {
  if (dueDate) {
    showToast(dueDate.message, 'warning');
  }
}

/**
 * Commits a cart. `createHandler(task)` gives a press handler that validates
 * `form` and runs `task(values)`; `barProps` go on the ActionBar.
 */
export function useCartAction({ cartType, rows, form }) {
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
    isRunning: action.isRunning,
    createHandler,
    barProps: {
      action,
      onRemoveItems: itemIds => removeCartItems({ cartType, itemIds }),
    },
  };
}
