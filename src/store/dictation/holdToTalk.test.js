import {advanceTime, createPairedStore, PHRASE} from '../../../test/support/testStores';
import {refreshDirectory} from '../directory/directoryThunks';
import {cancelHold, interruptHold, releaseHold, startListening} from './dictationThunks';

const startHold = () => startListening({isHandsFree: false});

test('reacts on touch-down, but gives no haptic before audio flows', async () => {
  const {dispatch, getDraft, services} = await createPairedStore();

  dispatch(startHold());
  await advanceTime(10);

  expect(getDraft().status).toBe('startingRecognition');
  expect(services.haptics.playedFeedback).toEqual([]);
});

test('reports listening, with a haptic, once audio flows', async () => {
  const {startSpeaking, getDraft, services} = await createPairedStore();

  await startSpeaking(PHRASE);

  expect(getDraft().status).toBe('listening');
  expect(services.haptics.playedFeedback).toEqual(['listening']);
});

test('takes the body from the final result that arrives after the release', async () => {
  const {startSpeaking, dispatch, getDraft} = await createPairedStore();
  await startSpeaking(PHRASE);

  dispatch(releaseHold());
  expect(getDraft()).toMatchObject({status: 'resolving', transcript: 'Скажи Ивану'});
  await advanceTime(100);

  expect(getDraft()).toMatchObject({status: 'countdown', body: 'встреча в три'});
});

test.each([0, 10, 200])('explains a tap of %i ms and closes the microphone', async durationMs => {
  const {dispatch, getDraft, services} = await createPairedStore();
  dispatch(startHold());
  await advanceTime(durationMs);

  dispatch(releaseHold());
  await advanceTime(1000);

  expect(getDraft()).toMatchObject({status: 'idle', abortReason: 'holdTooShort'});
  expect(services.speechRecognizer.sessions).toMatchObject([{isOpen: false}]);
});

test('never opens the microphone when the release precedes the permission check', async () => {
  const {dispatch, services} = await createPairedStore();

  dispatch(startHold());
  dispatch(releaseHold());
  await advanceTime(1000);

  expect(services.speechRecognizer.sessions).toEqual([]);
});

test('opens one session for rapid repeated holds', async () => {
  const {dispatch, startSpeaking, services} = await createPairedStore();
  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) {
    dispatch(startHold());
    dispatch(releaseHold());
  }

  await startSpeaking(PHRASE);

  expect(services.speechRecognizer.sessions).toMatchObject([{isOpen: true}]);
});

test('ignores a late transcript of an earlier hold', async () => {
  const {dispatch, startSpeaking, getDraft, services} = await createPairedStore();
  await startSpeaking(PHRASE);
  dispatch(cancelHold());
  await startSpeaking('Напиши Анне');

  services.speechRecognizer.sessions[0].emitTranscript(PHRASE);

  expect(getDraft().transcript).toBe('Напиши Анне');
});

test('reports that nothing was heard after a silent hold', async () => {
  const {dictatePhrase, getDraft} = await createPairedStore();

  await dictatePhrase('');

  expect(getDraft()).toMatchObject({status: 'idle', abortReason: 'nothingHeard'});
});

test('a cancelled hold leaves no error and no message, even after its release', async () => {
  const {dispatch, startSpeaking, getDraft, getMessages} = await createPairedStore();
  await startSpeaking(PHRASE);

  dispatch(cancelHold());
  dispatch(releaseHold());
  await advanceTime(10000);

  expect(getDraft()).toMatchObject({status: 'idle', abortReason: null});
  expect(getMessages()).toEqual([]);
});

test.each([
  ['a call', ({services}) => services.speechRecognizer.sessions[0].endSession('interrupted')],
  [
    'a recogniser failure',
    ({services}) => services.speechRecognizer.sessions[0].endSession('recognitionFailed'),
  ],
  ['an early final result', ({services}) => services.speechRecognizer.sessions[0].endSession(null)],
  ['leaving the app', ({services}) => services.appLifecycle.setActive(false)],
  ['a cancelled touch', ({dispatch}) => dispatch(interruptHold())],
])('%s keeps the text as a paused draft', async (description, interruptListening) => {
  const testStore = await createPairedStore();
  await testStore.startSpeaking(PHRASE);
  await advanceTime(2000);

  interruptListening(testStore);
  await advanceTime(10000);

  expect(testStore.getDraft()).toMatchObject({
    status: 'paused',
    pauseReason: 'interrupted',
    body: 'встреча в три',
  });
});

test('ends a hold at 60 s and keeps its text as a paused draft', async () => {
  const {startSpeaking, getDraft} = await createPairedStore();
  await startSpeaking(PHRASE);

  await advanceTime(59000);
  expect(getDraft().status).toBe('listening');
  await advanceTime(1000);

  expect(getDraft()).toMatchObject({
    status: 'paused',
    pauseReason: 'timeLimit',
    body: 'встреча в три',
  });
});

test('gives the recogniser recent recipients as its first hints', async () => {
  const {sendPhrase, startSpeaking, services} = await createPairedStore();
  await sendPhrase('Скажи Дмитрию Кузнецову привет');

  await startSpeaking(PHRASE);

  expect(services.speechRecognizer.sessions[1].hints.slice(0, 2)).toEqual([
    'Дмитрий Кузнецов',
    'Иван Петров',
  ]);
});

test('gives the recogniser at most 100 hints', async () => {
  const {portal, dispatch, startSpeaking, services} = await createPairedStore();
  portal.colleagues = Array.from({length: 150}, (item, index) => ({
    ...portal.colleagues[0],
    id: `${index}`,
  }));
  await dispatch(refreshDirectory());

  await startSpeaking(PHRASE);

  expect(services.speechRecognizer.sessions[0].hints).toHaveLength(100);
});

test('pauses if the app was inactive between the release and the final result', async () => {
  const {startSpeaking, dispatch, getDraft, services} = await createPairedStore();
  await startSpeaking(PHRASE);
  dispatch(releaseHold());

  services.appLifecycle.setActive(false);
  services.appLifecycle.setActive(true);
  await advanceTime(10000);

  expect(getDraft().status).toBe('paused');
});
