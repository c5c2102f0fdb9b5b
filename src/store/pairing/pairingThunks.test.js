import {PORTAL_URL} from '../../../test/support/createTestPortals';
import {advanceTime, createUnpairedStore} from '../../../test/support/testStores';
import {selectNotice} from '../app/appSlice';
import {selectHasDirectory} from '../directory/directorySelectors';
import {setDemoMode} from '../settings/setDemoMode';
import {selectIsDemoMode} from '../settings/settingsSlice';
import {selectPairingAttempt} from './pairingAttemptSlice';
import {selectActivePairing} from './pairingSlice';

test('stores the pairing and loads the directory', async () => {
  const {pairDevice, getState} = await createUnpairedStore();

  await pairDevice();

  expect(selectActivePairing(getState())).toMatchObject({
    portalUrl: 'https://portal.example.ru/voice',
    userId: '100',
    userName: 'Ольга Соколова',
  });
  expect(selectHasDirectory(getState())).toBe(true);
});

test('leaves demo mode', async () => {
  const {dispatch, pairDevice, getState} = await createUnpairedStore();
  dispatch(setDemoMode(true));

  await pairDevice();

  expect(selectIsDemoMode(getState())).toBe(false);
});

test.each([
  ['valid', {}],
  ['expired', {expiredCode: true}],
  ['unanswered', {slow: true}],
])('a %s code in view for many frames makes one request', async (description, switches) => {
  const {portal, scanCode, getRequestCount} = await createUnpairedStore();
  Object.assign(portal.switches, switches);
  const qrText = portal.createQrText(PORTAL_URL);

  for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
    scanCode(qrText);
    await advanceTime(500);
  }

  expect(getRequestCount('pairing')).toBe(1);
});

test('retries when the Local Network prompt closes after the request has failed', async () => {
  const {portal, pairDevice, getState, services} = await createUnpairedStore();
  portal.switches.unreachable = true;
  services.appLifecycle.setActive(false);
  await pairDevice();

  portal.switches.unreachable = false;
  services.appLifecycle.setActive(true);
  await advanceTime(0);

  expect(selectActivePairing(getState())).toMatchObject({userId: '100'});
});

test('retries once when the Local Network prompt closes before the request has failed', async () => {
  const {portal, pairDevice, getRequestCount, services} = await createUnpairedStore();
  portal.switches.unreachable = true;

  pairDevice();
  services.appLifecycle.setActive(false);
  services.appLifecycle.setActive(true);
  await advanceTime(60000);

  expect(getRequestCount('pairing')).toBe(2);
});

test('stays unpaired when the token cannot be stored', async () => {
  const {pairDevice, getState, services} = await createUnpairedStore();
  services.tokenStorage.writeToken = () => Promise.reject(new Error('Keychain is locked'));

  await pairDevice();

  expect(selectActivePairing(getState())).toBeNull();
  expect(selectPairingAttempt(getState()).requestError.code).toBe('storageFailed');
});

test('reports no success when the portal rejects the new token at once', async () => {
  const {pairDevice, getState, portal} = await createUnpairedStore();
  portal.switches.unauthorized = true;

  await pairDevice();

  expect(selectNotice(getState())).toBeNull();
});
