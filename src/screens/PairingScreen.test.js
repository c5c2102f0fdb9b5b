import {screen} from '@testing-library/react-native';
import {renderApp} from '../../test/support/renderApp';
import {applyDeviceEvent, pressButton} from '../../test/support/userActions';

const SUCCESS_TEXT = 'Телефон подключён: Ольга Соколова, portal.example.ru';

async function renderPairing(switches) {
  const app = await renderApp();
  Object.assign(app.portal.switches, switches);
  await pressButton('Сканировать QR-код');
  return app;
}

test('shows progress while it connects', async () => {
  const {scanPairingCode} = await renderPairing({slow: true});

  await scanPairingCode();

  expect(screen.getByText('Подключаемся к порталу')).toBeOnTheScreen();
});

test.each([
  ['expiredCode', 'Срок действия кода истёк'],
  ['cloudEdition', 'Облачный портал не поддерживается'],
  ['unreachable', /VPN.*сертификат/],
])('explains %s and then accepts another code', async (switchName, expectedText) => {
  const {scanPairingCode, portal} = await renderPairing({[switchName]: true});
  await scanPairingCode();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();

  portal.switches[switchName] = false;
  await scanPairingCode();

  expect(screen.getByText(SUCCESS_TEXT)).toBeOnTheScreen();
});

test("shows the portal's own text for another refusal", async () => {
  const {scanPairingCode, overrideResponse} = await renderPairing();
  overrideResponse({
    status: 429,
    body: {error: {code: 'rate_limited', message: 'Слишком много попыток.'}},
  });

  await scanPairingCode();

  expect(screen.getByText('Слишком много попыток.')).toBeOnTheScreen();
});

test('retries an unreachable portal without a new scan', async () => {
  const {scanPairingCode, portal} = await renderPairing({unreachable: true});
  await scanPairingCode();
  portal.switches.unreachable = false;

  await pressButton('Повторить');

  expect(screen.getByText(SUCCESS_TEXT)).toBeOnTheScreen();
});

test('neither scans nor retries after it has been closed', async () => {
  const {scanPairingCode, getRequestCount, services} = await renderPairing({unreachable: true});
  await scanPairingCode();

  await pressButton('Назад');
  await scanPairingCode();
  await applyDeviceEvent(() => services.appLifecycle.setActive(true));

  expect(getRequestCount('pairing')).toBe(1);
});

test('checks a denied camera permission again on return from Settings', async () => {
  const {scanPairingCode, services} = await renderApp();
  const {cameraPermission} = services.qrScanner;
  Object.assign(cameraPermission, {status: 'undetermined', promptAnswer: 'denied'});
  await pressButton('Сканировать QR-код');
  await pressButton('Открыть Настройки');

  await applyDeviceEvent(() => services.appLifecycle.setActive(false));
  cameraPermission.status = 'granted';
  await applyDeviceEvent(() => services.appLifecycle.setActive(true));
  await scanPairingCode();

  expect(screen.getByText(SUCCESS_TEXT)).toBeOnTheScreen();
});

test('restarts a camera that has failed', async () => {
  const {scanPairingCode, services} = await renderPairing();
  await applyDeviceEvent(services.qrScanner.emitError);

  await pressButton('Повторить');
  await scanPairingCode();

  expect(screen.getByText(SUCCESS_TEXT)).toBeOnTheScreen();
});
