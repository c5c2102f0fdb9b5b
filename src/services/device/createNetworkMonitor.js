import NetInfo from '@react-native-community/netinfo';

// `isConnected` is null while the state is unknown, which must not block a request.
function isConnectedState(state) {
  return state.isConnected !== false;
}

// Reports whether the phone has a network connection.
export function createNetworkMonitor() {
  // NetInfo polls a Google host by default, and the app must contact only the portal.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    isConnected: async () => isConnectedState(await NetInfo.fetch()),

    subscribeToConnection(listener) {
      return NetInfo.addEventListener(state => listener(isConnectedState(state)));
    },
  };
}
