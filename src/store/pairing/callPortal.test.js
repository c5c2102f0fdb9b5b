import {
  advanceTime,
  createPairedStore,
  createRevokedStore,
  PHRASE,
} from '../../../test/support/testStores';
import {PortalError} from '../../services/portal/PortalError';
import {refreshDirectory} from '../directory/directoryThunks';
import {callPortal} from './callPortal';
import {selectActivePairing, selectRevocationCode} from './pairingSlice';
import {unpairDevice} from './unpairingThunks';

test('a 401 ends the pairing and keeps the message as failed', async () => {
  const {getState, getMessages} = await createRevokedStore();

  expect(selectRevocationCode(getState())).toBe('invalidToken');
  expect(getMessages()).toMatchObject([{status: 'failed', body: 'встреча в три'}]);
});

test('a 401 deletes the token and the directory', async () => {
  const {services} = await createRevokedStore();
  await advanceTime(0);

  expect(services.tokenStorage.keychain).toEqual({});
  expect(services.keyValueStorage.entries).not.toHaveProperty('directory');
});

test("a proxy's 403 page fails only the message", async () => {
  const {overrideResponse, sendPhrase, getState} = await createPairedStore();
  overrideResponse({status: 403, body: '<html>Forbidden</html>'});

  const message = await sendPhrase(PHRASE);

  expect(message.status).toBe('failed');
  expect(selectRevocationCode(getState())).toBeNull();
});

test('a 401 for an earlier token keeps the current pairing', async () => {
  const {dispatch, pairDevice, getState} = await createPairedStore();
  const rejectLater = () =>
    new Promise((resolve, reject) => setTimeout(reject, 5000, new PortalError('invalidToken')));
  const errorCode = dispatch(callPortal(selectActivePairing(getState()), rejectLater)).catch(
    ({code}) => code,
  );
  await advanceTime(0);

  await dispatch(unpairDevice());
  await pairDevice();
  await advanceTime(5000);

  expect(await errorCode).toBe('invalidToken');
  expect(selectActivePairing(getState())).toMatchObject({userId: '100'});
});

test('makes no request for a pairing that has been replaced', async () => {
  const {dispatch, pairWithOtherPortal, getState} = await createPairedStore();
  const earlierPairing = selectActivePairing(getState());
  const sendRequest = jest.fn();
  await dispatch(unpairDevice());
  await pairWithOtherPortal();

  await expect(dispatch(callPortal(earlierPairing, sendRequest))).rejects.toThrow('pairingChanged');
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a Keychain read error fails only the message', async () => {
  const {sendPhrase, getState, services} = await createPairedStore();
  services.tokenStorage.readToken = () => Promise.reject(new Error('Keychain is locked'));

  const message = await sendPhrase(PHRASE);

  expect(message.error).toBe('storageFailed');
  expect(selectRevocationCode(getState())).toBeNull();
});

test('a missing token ends the pairing', async () => {
  const {sendPhrase, getState, services} = await createPairedStore();
  await services.tokenStorage.deleteToken();

  await sendPhrase(PHRASE);

  expect(selectRevocationCode(getState())).toBe('invalidToken');
});

test('a 401 during a hold keeps the dictated text in the feed', async () => {
  const {startSpeaking, dispatch, getMessages, portal} = await createPairedStore();
  await startSpeaking(PHRASE);
  await advanceTime(2000);
  portal.revokeTokens();

  await dispatch(refreshDirectory());

  expect(getMessages()).toMatchObject([{status: 'cancelled', body: 'встреча в три'}]);
});
