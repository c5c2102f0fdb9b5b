import {Linking} from 'react-native';

// Opens the app's page in the iOS Settings app.
export function createSystemSettings() {
  return {
    openAppSettings: () => Linking.openSettings(),
  };
}
