import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {nativeFakes, resetNativeFakes} from '../../../test/fakes/native';
import QrViewfinder from './QrViewfinder';

const {camera} = nativeFakes;

beforeEach(resetNativeFakes);

test('scans for QR codes with the back camera', async () => {
  await render(<QrViewfinder isActive />);

  expect(camera.cameraProps).toMatchObject({device: 'back', outputs: [{types: ['qr']}]});
});

test.each([
  ['the text of a code', ['payload'], [['payload']]],
  ['nothing for an undecoded code', [undefined], []],
  ['the first decoded code of a frame', [undefined, 'first', 'second'], [['first']]],
])('reports %s', async (description, values, expectedCalls) => {
  const onCodeScanned = jest.fn();
  await render(<QrViewfinder isActive onCodeScanned={onCodeScanned} />);

  camera.scanCodes(...values);

  expect(onCodeScanned.mock.calls).toEqual(expectedCalls);
});

test('turns the camera off while inactive', async () => {
  await render(<QrViewfinder isActive={false} />);

  expect(camera.cameraProps.isActive).toBe(false);
});

test('passes the same types array on every render', async () => {
  await render(<QrViewfinder isActive />);
  const initialTypes = camera.cameraProps.outputs[0].types;

  await screen.rerender(<QrViewfinder isActive={false} />);

  expect(camera.cameraProps.outputs[0].types).toBe(initialTypes);
});

test('reports a camera error', async () => {
  const onError = jest.fn();
  await render(<QrViewfinder isActive onError={onError} />);

  camera.emitError(new Error('No back camera'));

  expect(onError).toHaveBeenCalledTimes(1);
});

test('applies the style to the camera', async () => {
  await render(<QrViewfinder isActive style={StyleSheet.absoluteFill} />);

  expect(screen.getByTestId('camera')).toHaveStyle({position: 'absolute'});
});
