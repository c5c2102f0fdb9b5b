import {advanceTime, createPairedStore, PHRASE} from '../../../test/support/testStores';
import {refreshDirectory} from '../directory/directoryThunks';
import {countdownSecondsChanged} from '../settings/settingsSlice';
import {cancelCountdown, sendDraft, startCountdown} from './draftThunks';

async function createCountingStore() {
  const testStore = await createPairedStore();
  await testStore.dictatePhrase(PHRASE);
  return testStore;
}

test.each([2, 3, 4, 5])('sends after exactly %i seconds', async countdownSeconds => {
  const {dispatch, dictatePhrase, portal} = await createPairedStore();
  dispatch(countdownSecondsChanged(countdownSeconds));
  await dictatePhrase(PHRASE);

  await advanceTime(countdownSeconds * 1000 - 1);
  expect(portal.messages).toEqual([]);
  await advanceTime(1);

  expect(portal.messages).toMatchObject([{recipientId: '1', body: 'встреча в три'}]);
});

test.each([
  ['Cancel', [cancelCountdown], 'cancelled', 0],
  ['Send now', [sendDraft], 'sent', 1],
  ['a double tap on Send now', [sendDraft, sendDraft], 'sent', 1],
  ['Cancel and then Send now', [cancelCountdown, sendDraft], 'cancelled', 0],
  ['Send now and then Cancel', [sendDraft, cancelCountdown], 'sent', 1],
])('%s at the last instant has one outcome', async (description, actions, status, requestCount) => {
  const {dispatch, getMessages, getRequestCount} = await createCountingStore();
  await advanceTime(2999);

  actions.forEach(createAction => dispatch(createAction()));
  await advanceTime(10000);

  expect(getMessages()).toMatchObject([{status}]);
  expect(getRequestCount('messages')).toBe(requestCount);
});

test('stays paused after the app has been inactive for an instant', async () => {
  const {services, getDraft} = await createCountingStore();

  services.appLifecycle.setActive(false);
  services.appLifecycle.setActive(true);
  await advanceTime(10000);

  expect(getDraft()).toMatchObject({status: 'paused', pauseReason: 'appInactive'});
});

test('Continue restarts the full countdown', async () => {
  const {services, dispatch, getDraft} = await createCountingStore();
  await advanceTime(2500);
  services.appLifecycle.setActive(false);
  services.appLifecycle.setActive(true);

  dispatch(startCountdown());

  expect(getDraft()).toMatchObject({status: 'countdown', remainingSeconds: 3});
});

test('pauses when VoiceOver is switched on', async () => {
  const {services, getDraft} = await createCountingStore();

  services.screenReader.setEnabled(true);

  expect(getDraft()).toMatchObject({status: 'paused', pauseReason: 'screenReader'});
});

test('brings a draft back paused after the app is killed', async () => {
  const {relaunchApp} = await createCountingStore();

  const {getDraft} = await relaunchApp();
  await advanceTime(10000);

  expect(getDraft()).toMatchObject({status: 'paused', body: 'встреча в три', recipient: {id: '1'}});
});

test('cancels a stored draft whose recipient has left the directory', async () => {
  const {portal, dispatch, relaunchApp} = await createCountingStore();
  portal.colleagues = portal.colleagues.slice(1);
  await dispatch(refreshDirectory());
  await advanceTime(0);

  const {getMessages} = await relaunchApp();

  expect(getMessages()).toMatchObject([{status: 'cancelled', body: 'встреча в три'}]);
});

test('makes no request for a draft whose recipient has become inactive', async () => {
  const {portal, dispatch, getMessages, getRequestCount} = await createCountingStore();
  portal.colleagues = [{...portal.colleagues[0], active: false}];
  await dispatch(refreshDirectory());

  await advanceTime(3000);

  expect(getMessages()).toMatchObject([{status: 'failed', error: 'recipientUnavailable'}]);
  expect(getRequestCount('messages')).toBe(0);
});
