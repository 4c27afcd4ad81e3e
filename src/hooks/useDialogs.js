import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Besides `dismissDialog`, each function opens a dialog and resolves on close:
 * `confirmAction` to a boolean, and `chooseOption`, `pickDueDate` and
 * `pickHour` to the choice or null.
 */
export function useDialogs() {
  return useContext(DialogContext);
}
