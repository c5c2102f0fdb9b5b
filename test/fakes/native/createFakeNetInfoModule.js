import {createFakeEventEmitter} from './createFakeEventEmitter';

const CHANGE_EVENT = 'netInfo.networkStatusDidChange';

// The native module of NetInfo. As on iOS, its state has no `isInternetReachable`.
export function createFakeNetInfoModule() {
  const emitter = createFakeEventEmitter([CHANGE_EVENT]);
  let isConnected;

  function getState() {
    return {type: isConnected ? 'wifi' : 'none', isConnected, details: null};
  }

  return {
    api: {
      ...emitter.api,
      configure() {},
      getCurrentState: async () => getState(),
    },

    setConnected(value) {
      isConnected = value;
      emitter.sendEvent(CHANGE_EVENT, getState());
    },

    resetState() {
      emitter.removeAllListeners();
      isConnected = true;
    },
  };
}
