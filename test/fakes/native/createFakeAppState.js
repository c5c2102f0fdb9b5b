import {AppState, DeviceEventEmitter} from 'react-native';

// Gives behaviour to the Jest preset's inert AppState.
export function createFakeAppState() {
  return {
    api: {
      addEventListener: (type, listener) =>
        DeviceEventEmitter.addListener(`appState.${type}`, listener),
    },

    setState(state) {
      AppState.currentState = state;
      DeviceEventEmitter.emit('appState.change', state);
    },

    resetState() {
      DeviceEventEmitter.removeAllListeners('appState.change');
      AppState.currentState = 'active';
    },
  };
}
