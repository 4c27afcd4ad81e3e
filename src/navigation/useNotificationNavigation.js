import { useEffect } from 'react';
import { useDialogs } from '../hooks/useDialogs';
import { useOperations, useServices } from '../hooks/useRuntime';
import { openInventory } from '../shell/routing';
import { showErrorToast } from '../shell/toasts';

/** A tap on a reminder opens Overdue, or Checked out if nothing is overdue. */
export function useNotificationNavigation(navigationRef) {
  const { notifications } = useServices();
  const { getItemCounts } = useOperations();
  const { dismissDialog } = useDialogs();

  useEffect(() => {
    const openLoans = counts =>
      openInventory(
        navigationRef,
        counts.overdue > 0 ? 'overdue' : 'checked_out',
      );
    return notifications.subscribeToPress(() => {
      dismissDialog();
      getItemCounts().then(openLoans, showErrorToast);
    });
  }, [notifications, dismissDialog, getItemCounts, navigationRef]);
}
