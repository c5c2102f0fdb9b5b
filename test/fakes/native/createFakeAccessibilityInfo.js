import {DeviceEventEmitter} from 'react-native';

// Gives behaviour to the screen reader methods of the Jest preset's inert AccessibilityInfo.
export function createFakeAccessibilityInfo() {
  let isScreenReaderEnabled;

  const fake = {
    api: {
      addEventListener: (eventName, listener) =>
        DeviceEventEmitter.addListener(eventName, listener),
      isScreenReaderEnabled: async () => isScreenReaderEnabled,
      announceForAccessibilityWithOptions(text, options) {
        fake.announcements.push({text, ...options});
      },
    },

    setScreenReaderEnabled(isEnabled) {
      isScreenReaderEnabled = isEnabled;
      DeviceEventEmitter.emit('screenReaderChanged', isEnabled);
    },

    resetState() {
      DeviceEventEmitter.removeAllListeners('screenReaderChanged');
      isScreenReaderEnabled = false;
      fake.announcements = [];
    },
  };
  return fake;
}
