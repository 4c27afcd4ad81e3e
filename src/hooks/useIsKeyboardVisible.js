import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

// iOS also reports an empty input view, and a hardware keyboard's shortcut bar.
const MIN_KEYBOARD_HEIGHT = 100;

function isKeyboardVisible() {
  return (
    Keyboard.isVisible() && Keyboard.metrics().height >= MIN_KEYBOARD_HEIGHT
  );
}

/** Leaves the focus to a field that holds it for a wedge scanner. */
export function hideKeyboard() {
  if (isKeyboardVisible()) {
    Keyboard.dismiss();
  }
}

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, isKeyboardVisible);
}
