import {refreshDirectory} from '../src/store/directory/directoryThunks';
import {retryMessage} from '../src/store/messages/messageThunks';
import {unpairDevice} from '../src/store/pairing/unpairingThunks';
import {setDemoMode} from '../src/store/settings/setDemoMode';
import {advanceTime, createUnpairedStore, PHRASE} from './support/testStores';

// Pairing, delivery, failures, demo mode, revocation, pairing elsewhere and unpairing.
// A log of any kind fails the test through support/setUpJest.js.
async function recordWholeRun() {
  const app = await createUnpairedStore();
  const {dispatch, portal, requests, sendPhrase, services} = app;
  const writeToken = jest.spyOn(services.tokenStorage, 'writeToken');
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');
  const states = [];
  app.subscribe(() => states.push(app.getState()));

  await app.pairDevice();
  await sendPhrase(PHRASE);
  portal.switches.unreachable = true;
  const {localId} = await sendPhrase(PHRASE);
  await dispatch(refreshDirectory());
  portal.switches.unreachable = false;

  const requestCountBeforeDemo = requests.length;
  dispatch(setDemoMode(true));
  await sendPhrase(PHRASE);
  await dispatch(refreshDirectory());
  await dispatch(retryMessage(localId));
  const demoRequests = requests.slice(requestCountBeforeDemo);
  dispatch(setDemoMode(false));

  portal.revokeTokens();
  await dispatch(retryMessage(localId));
  await app.pairWithOtherPortal();
  await sendPhrase(PHRASE);
  await dispatch(unpairDevice());
  await advanceTime(0);

  return {
    requests,
    demoRequests,
    states,
    tokens: writeToken.mock.calls.flat(),
    writes: setMany.mock.calls,
  };
}

test("every request goes to the paired portal, with that portal's token", async () => {
  const {requests, tokens} = await recordWholeRun();
  const [firstHeader, secondHeader] = tokens.map(token => `Bearer ${token}`);

  expect(requests.map(({url, authorization}) => [url, authorization])).toEqual([
    ['https://portal.example.ru/voice/api/v1/pairing', undefined],
    ['https://portal.example.ru/voice/api/v1/colleagues', firstHeader],
    ['https://portal.example.ru/voice/api/v1/messages', firstHeader],
    ['https://portal.example.ru/voice/api/v1/messages', firstHeader],
    ['https://portal.example.ru/voice/api/v1/colleagues', firstHeader],
    ['https://portal.example.ru/voice/api/v1/messages', firstHeader],
    ['https://other.example.ru/api/v1/pairing', undefined],
    ['https://other.example.ru/api/v1/colleagues', secondHeader],
    ['https://other.example.ru/api/v1/messages', secondHeader],
    ['https://other.example.ru/api/v1/pairing', secondHeader],
  ]);
});

test('demo mode makes no request, even on a paired phone', async () => {
  expect((await recordWholeRun()).demoRequests).toEqual([]);
});

test('no token enters AsyncStorage or the Redux state', async () => {
  const {tokens, writes, states} = await recordWholeRun();
  const recordedText = JSON.stringify([writes, states]);

  expect(tokens.map(token => recordedText.includes(token))).toEqual([false, false]);
});
