import {
  advanceTime,
  createPairedStore,
  createSendingStore,
  PHRASE,
} from '../../../test/support/testStores';
import {refreshDirectory} from '../directory/directoryThunks';
import {unpairDevice} from './unpairingThunks';

test('wipes the token and the storage while the portal is unreachable', async () => {
  const {sendPhrase, dispatch, portal, services} = await createPairedStore();
  await sendPhrase(PHRASE);
  portal.switches.unreachable = true;

  await dispatch(unpairDevice());

  expect(services.tokenStorage.keychain).toEqual({});
  expect(services.keyValueStorage.entries).toEqual({});
});

test('asks the portal to revoke the token without waiting for the answer', async () => {
  const {dispatch, portal, requests, services} = await createPairedStore();
  const {token} = services.tokenStorage.keychain;
  portal.switches.slow = true;

  await dispatch(unpairDevice());
  await advanceTime(0);

  expect(requests.at(-1)).toMatchObject({
    method: 'DELETE',
    path: '/api/v1/pairing',
    authorization: `Bearer ${token}`,
  });
});

test('wipes a damaged record too', async () => {
  const {dispatch, services} = await createPairedStore();
  services.keyValueStorage.entries['message:damaged'] = '{"version": 1, "data": {"body": "секр';

  await dispatch(unpairDevice());

  expect(services.keyValueStorage.entries).toEqual({});
});

test('a refresh in flight writes nothing back', async () => {
  const {dispatch, overrideResponse, portal, services} = await createPairedStore();
  const response = {status: 200, body: {colleagues: portal.colleagues}};
  overrideResponse(new Promise(resolve => setTimeout(resolve, 5000, response)));
  dispatch(refreshDirectory());
  await advanceTime(1000);

  await dispatch(unpairDevice());
  await advanceTime(20000);

  expect(services.keyValueStorage.entries).toEqual({});
});

test('a delivery in flight writes nothing back', async () => {
  const {dispatch, services} = await createSendingStore();

  await dispatch(unpairDevice());
  await advanceTime(20000);

  expect(services.keyValueStorage.entries).toEqual({});
});
