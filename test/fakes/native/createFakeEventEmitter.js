import {DeviceEventEmitter} from 'react-native';

// The behaviour that a native module inherits from RCTEventEmitter.
export function createFakeEventEmitter(supportedEvents) {
  return {
    api: {
      addListener(eventName) {
        if (!supportedEvents.includes(eventName)) {
          throw new Error(`eventName must be one of ${supportedEvents}, received ${eventName}`);
        }
      },
      removeListeners() {},
    },

    sendEvent(eventName, ...body) {
      DeviceEventEmitter.emit(eventName, ...body);
    },

    removeAllListeners() {
      supportedEvents.forEach(eventName => DeviceEventEmitter.removeAllListeners(eventName));
    },
  };
}
