import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Each function opens a dialog and resolves when it closes:
 * `confirmAction` to a boolean, and `chooseOption`, `pickDueDate` and
 * `pickHour` to the choice or null.
 */
export function useDialogs() {
  return useContext(DialogContext);
}
