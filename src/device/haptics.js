import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  tick: 'impactLight',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics = {
  // The app has its own haptics setting, so a silent ringer does not mute them.
  playHaptic: type =>
    trigger(FEEDBACK_TYPES[type], { ignoreAndroidSystemSettings: true }),
};
