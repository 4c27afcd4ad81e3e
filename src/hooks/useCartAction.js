import { useEffect } from 'react';
import { useAction } from './useAction';
import { useOperations } from './useRuntime';

/**
 * Commits a cart. `createHandler(task)` gives a press handler that validates
 * `form` and runs `task(values)`; `barProps` go on the ActionBar.
 */
export function useCartAction({ cartType, rows, form }) {
  const { removeCartItems } = useOperations();
  const action = useAction();
  const { clearError } = action;

  useEffect(clearError, [clearError, rows.length]);

  return {
    isRunning: action.isRunning,
    createHandler: task => () => action.runTask(form.handleSubmit(task)),
    barProps: {
      action,
      onRemoveItems: itemIds => removeCartItems({ cartType, itemIds }),
    },
  };
}
