import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getUserMessage } from '../domain/AppError';
import { navigationRef } from './routing';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 45;
const UNDO_DURATION_MS = 8000;

function openToast(message, visibilityTime, props) {
  AccessibilityInfo.announceForAccessibility(message);
  // `show` leaves the previous toast's timer running until its effects run.
  Toast.hide();
  Toast.show({ type: 'message', text1: message, props, visibilityTime });
}

/** `tone` is `success`, `warning`, `danger` or `neutral`. */
export function showToast(message, tone = 'success') {
  openToast(
    message,
    BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS,
    { tone },
  );
}

export function showErrorToast(error) {
  showToast(getUserMessage(error), 'danger');
}

export function hideToast() {
  Toast.hide();
}

/** Offers `undoCommit()` once, until the current screen is left. */
export function showUndoToast(message, undoCommit) {
  let undo = null;
  openToast(message, UNDO_DURATION_MS, {
    tone: 'success',
    routeKey: navigationRef.getCurrentRoute().key,
    onUndo() {
      undo ??= undoCommit().then(() => showToast('Undone.'), showErrorToast);
    },
  });
}
