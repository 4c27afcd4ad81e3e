import { useEffect } from 'react';
import { getReminderFilter } from '../domain/itemSections';
import { useDialogs } from '../hooks/useDialogs';
import { useOperations, useServices } from '../hooks/useRuntime';
import { openInventory } from '../shell/routing';
import { showErrorToast } from '../shell/toasts';

/** A tap on a reminder opens the list of what it named. */
export function useNotificationNavigation(navigationRef) {
  const { notifications } = useServices();
  const { getItemCounts } = useOperations();
  const { dismissDialog } = useDialogs();

  useEffect(() => {
    const openLoans = counts =>
      openInventory(navigationRef, getReminderFilter(counts));
    return notifications.subscribeToPress(() => {
      dismissDialog();
      getItemCounts().then(openLoans, showErrorToast);
    });
  }, [notifications, dismissDialog, getItemCounts, navigationRef]);
}
