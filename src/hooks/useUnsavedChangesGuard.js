import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { closeScreen } from '../shell/routing';
import { useDialogs } from './useDialogs';

/** Asks before a changed form is left, until `allowExit` or `exitScreen` is called. */
export function useUnsavedChangesGuard(hasChanges) {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed =
      isExitAllowed.current ||
      (await confirmAction({
        title: 'Discard changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  function allowExit() {
    isExitAllowed.current = true;
  }

  function exitScreen() {
    allowExit();
    closeScreen(navigation);
  }

  return { allowExit, exitScreen };
}
