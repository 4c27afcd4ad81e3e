import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Besides `dismissDialog`, each function opens a dialog and resolves on close:
 * `confirmAction` to the button's boolean or null;
 * `chooseOption`, `pickDueDate` and
 * `pickHour` to the choice or null. `openDialog(Dialog, props)` resolves to
 * what `Dialog` passes to its `onClose`, or to null when it is dismissed.
 */
export function useDialogs() {
  return useContext(DialogContext);
}

export const DialogOpenContext = createContext(false);

export function useIsDialogOpen() {
  return useContext(DialogOpenContext);
}
