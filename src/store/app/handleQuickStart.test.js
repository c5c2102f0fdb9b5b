import {
  advanceTime,
  createPairedStore,
  createUnpairedStore,
  PHRASE,
} from '../../../test/support/testStores';
import {cancelDraft} from '../draft/draftThunks';
import {selectHomeRequestCount} from './appSlice';

async function runShortcut(services) {
  services.quickStart.runShortcut();
  await advanceTime(100);
}

test('holds a request until the app is active', async () => {
  const {getDraft, services} = await createPairedStore();
  services.appLifecycle.setActive(false);

  await runShortcut(services);
  expect(getDraft().status).toBe('idle');
  services.appLifecycle.setActive(true);
  await advanceTime(100);

  expect(getDraft()).toMatchObject({status: 'listening', isHandsFree: true});
});

test('listens once for each request', async () => {
  const {dispatch, services} = await createPairedStore();
  await runShortcut(services);
  dispatch(cancelDraft());

  services.appLifecycle.setActive(true);
  await advanceTime(100);

  expect(services.speechRecognizer.sessions).toHaveLength(1);
});

test('ignores a request while listening', async () => {
  const {startSpeaking, services} = await createPairedStore();
  await startSpeaking(PHRASE);

  await runShortcut(services);

  expect(services.speechRecognizer.sessions).toMatchObject([{isOpen: true}]);
});

test('keeps a message that was counting down in the feed as cancelled', async () => {
  const {dictatePhrase, getMessages, services} = await createPairedStore();
  await dictatePhrase(PHRASE);

  await runShortcut(services);

  expect(getMessages()).toMatchObject([{status: 'cancelled', body: 'встреча в три'}]);
});

test('does not leave the Pairing screen while its request is in flight', async () => {
  const {pairDevice, getState, portal, services} = await createUnpairedStore();
  portal.switches.slow = true;
  pairDevice();

  await runShortcut(services);

  expect(selectHomeRequestCount(getState())).toBe(0);
});
