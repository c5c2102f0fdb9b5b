import {createFakeEventEmitter} from './createFakeEventEmitter';

// QuickStartModule.swift and the request store behind it.
export function createFakeQuickStartModule() {
  const emitter = createFakeEventEmitter(['quickStartRequested']);
  let requestTimeMs = null;

  return {
    api: {
      ...emitter.api,
      async consumeRequestAge() {
        // A promise that native code resolves with nil gives undefined.
        const ageSeconds = requestTimeMs === null ? undefined : (Date.now() - requestTimeMs) / 1000;
        requestTimeMs = null;
        return ageSeconds;
      },
    },

    performIntent() {
      requestTimeMs = Date.now();
      emitter.sendEvent('quickStartRequested');
    },

    resetState() {
      emitter.removeAllListeners();
      requestTimeMs = null;
    },
  };
}
