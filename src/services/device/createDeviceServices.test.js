import {resetNativeFakes} from '../../../test/fakes/native';
import {createDeviceServices} from './createDeviceServices';

beforeEach(resetNativeFakes);

test('builds every service', () => {
  expect(Object.keys(createDeviceServices())).toEqual([
    'allowedHttpOrigins',
    'appLifecycle',
    'haptics',
    'keyValueStorage',
    'networkMonitor',
    'portalClient',
    'qrScanner',
    'quickStart',
    'screenReader',
    'speechRecognizer',
    'systemSettings',
    'tokenStorage',
  ]);
});

test('allows no plain HTTP origin', () => {
  expect(createDeviceServices().allowedHttpOrigins).toEqual([]);
});
