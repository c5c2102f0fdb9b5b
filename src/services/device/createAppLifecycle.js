import {AppState} from 'react-native';

// Reports whether the app is in the foreground with no system interface over it.
export function createAppLifecycle() {
  return {
    isActive: () => AppState.currentState === 'active',

    subscribeToActiveState(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
