import {AccessibilityInfo} from 'react-native';

// Reports whether VoiceOver is on, and speaks through it.
export function createScreenReader() {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

    subscribeToEnabledState(listener) {
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },

    announceText(text) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
    },
  };
}
