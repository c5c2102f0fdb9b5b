import {nativeFakes} from './fakes/native';
import './support/setUpRendering';
import {render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry} from 'react-native';
import {createFakePortal} from '../dev/fake-portal/createFakePortal';
import {createFakeNetwork} from './fakes/createFakeNetwork';
import {PORTAL_URL} from './support/createTestPortals';
import {
  advanceTime,
  applyDeviceEvent,
  fireTalkButtonEvent,
  pressButton,
  waitForTransition,
} from './support/userActions';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function loadRegisteredComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([appName]) => appName === 'Vestochka',
  );
  return getComponent();
}

test('the app of index.js pairs and sends through the real service wrappers', async () => {
  const portal = createFakePortal();
  axios.defaults.adapter = createFakeNetwork({[PORTAL_URL]: portal}).adapter;
  const Root = loadRegisteredComponent();
  await render(<Root />);
  await waitForTransition();

  await pressButton('Сканировать QR-код');
  await applyDeviceEvent(() => nativeFakes.camera.scanCodes(portal.createQrText(PORTAL_URL)));
  await fireTalkButtonEvent('responderGrant');
  await applyDeviceEvent(() => nativeFakes.speech.emitAudio());
  await applyDeviceEvent(() =>
    nativeFakes.speech.emitText('Скажи Ивану Петрову, что встреча в три'),
  );
  await fireTalkButtonEvent('responderRelease');
  await advanceTime(5000);
  await waitForTransition();

  expect(portal.messages).toMatchObject([{recipientId: '1', body: 'встреча в три'}]);
  expect(screen.getByText('Отправлено')).toBeOnTheScreen();
});
