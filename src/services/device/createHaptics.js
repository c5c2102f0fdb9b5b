import HapticFeedback from 'react-native-haptic-feedback';

const HAPTIC_TYPES = {
  listening: 'impactMedium',
  sent: 'notificationSuccess',
  failed: 'notificationError',
};

// Plays the haptic pattern of an app event.
export function createHaptics() {
  return {
    playFeedback: name => HapticFeedback.trigger(HAPTIC_TYPES[name]),
  };
}
