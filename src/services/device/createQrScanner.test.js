import {nativeFakes, resetNativeFakes} from '../../../test/fakes/native';
import {createQrScanner} from './createQrScanner';

beforeEach(resetNativeFakes);

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
])('reports the camera status %s as %s', async (cameraStatus, expected) => {
  nativeFakes.camera.permissionStatus = cameraStatus;

  expect(await createQrScanner().getPermission()).toBe(expected);
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
])('reports the answer %s to the permission prompt as %s', async (cameraStatus, expected) => {
  nativeFakes.camera.permissionStatus = 'not-determined';
  nativeFakes.camera.permissionStatusAfterRequest = cameraStatus;

  expect(await createQrScanner().requestPermission()).toBe(expected);
});
