import {Linking} from 'react-native';
import {createSystemSettings} from './createSystemSettings';

test('opens the settings of the app', () => {
  createSystemSettings().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
