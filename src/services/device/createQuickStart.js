import {NativeEventEmitter, NativeModules} from 'react-native';

// An older request would open the microphone when the user no longer expects it.
const MAX_REQUEST_AGE_SECONDS = 10;

// Delivers the requests made through Siri, Shortcuts, the Action button and Control Center.
export function createQuickStart() {
  const {QuickStartModule} = NativeModules;
  const emitter = new NativeEventEmitter(QuickStartModule);

  return {
    subscribeToRequests(listener) {
      const subscription = emitter.addListener('quickStartRequested', listener);
      return () => subscription.remove();
    },

    async consumePendingRequest() {
      const ageSeconds = await QuickStartModule.consumeRequestAge();
      return typeof ageSeconds === 'number' && ageSeconds <= MAX_REQUEST_AGE_SECONDS;
    },
  };
}
