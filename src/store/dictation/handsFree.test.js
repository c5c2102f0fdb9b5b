import {advanceTime, createPairedStore, PHRASE} from '../../../test/support/testStores';
import {lockHold, releaseHold, stopListening} from './dictationThunks';

async function createListeningStore(transcript) {
  const testStore = await createPairedStore();
  await testStore.startSpeaking('', {isHandsFree: true});
  testStore.services.speechRecognizer.sessions[0].emitTranscript(transcript);
  return testStore;
}

test('keeps listening after the release of a locked hold', async () => {
  const {startSpeaking, dispatch, getDraft} = await createPairedStore();
  await startSpeaking(PHRASE);

  dispatch(lockHold());
  dispatch(releaseHold());

  expect(getDraft()).toMatchObject({status: 'listening', isHandsFree: true});
});

test.each([
  [1500, PHRASE],
  [8000, 'Скажи'],
  [8000, 'Скажи Ивану Петрову'],
  [8000, 'Скажи Ивану Петрову, что'],
  [8000, 'Скажи Ивану Петрову, чтобы'],
])('ends %i ms after the text «%s»', async (timeoutMs, transcript) => {
  const {getDraft} = await createListeningStore(transcript);

  await advanceTime(timeoutMs - 1);
  expect(getDraft().status).toBe('listening');
  await advanceTime(1);

  expect(getDraft().status).toBe('resolving');
});

test('new text restarts the silence timeout', async () => {
  const {getDraft, services} = await createListeningStore(PHRASE);
  await advanceTime(1400);

  services.speechRecognizer.sessions[0].emitTranscript(`${PHRASE} часа`);
  await advanceTime(1400);

  expect(getDraft().status).toBe('listening');
});

test('sends a command that silence ended', async () => {
  const {portal} = await createListeningStore(PHRASE);

  await advanceTime(10000);

  expect(portal.messages).toMatchObject([{body: 'встреча в три'}]);
});

test('pauses a phrase without a command word that silence ended', async () => {
  const {getDraft} = await createListeningStore('Ивану Петрову опять не позвонили');

  await advanceTime(10000);

  expect(getDraft()).toMatchObject({status: 'paused', pauseReason: 'noCommand'});
});

test('counts down a phrase without a command word that Done ended', async () => {
  const {dispatch, getDraft} = await createListeningStore('Ивану Петрову встреча в три');

  dispatch(stopListening('user'));
  await advanceTime(100);

  expect(getDraft().status).toBe('countdown');
});

test('pauses a phrase that silence ended after an introductory word', async () => {
  const {getDraft} = await createListeningStore('Скажи Ивану Петрову, чтобы');

  await advanceTime(20000);

  expect(getDraft().status).toBe('paused');
});
