import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say `message` for each new truthy `event`. */
export function useAnnouncement(event, message) {
  useEffect(() => {
    if (event) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [event, message]);
}
