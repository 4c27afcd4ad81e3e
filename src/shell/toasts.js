import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getUserMessage } from '../domain/AppError';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 45;

/** `tone` is `success`, `warning` or `danger`. */
export function showToast(message, tone = 'success') {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone },
    visibilityTime:
      BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS,
  });
}

export function showErrorToast(error) {
  showToast(getUserMessage(error), 'danger');
}
