import {advanceTime, createPairedStore, PHRASE} from '../../../test/support/testStores';
import {selectNotice} from '../app/appSlice';
import {deleteMessage} from '../messages/messageThunks';
import {countdownSecondsChanged, selectCountdownSeconds} from '../settings/settingsSlice';

async function createStoreWithFailedWrite() {
  const testStore = await createPairedStore();
  jest
    .spyOn(testStore.services.keyValueStorage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk is full'));
  testStore.dispatch(countdownSecondsChanged(5));
  await advanceTime(0);
  return testStore;
}

test('partial transcripts write nothing', async () => {
  const {startSpeaking, services} = await createPairedStore();
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await startSpeaking(PHRASE);
  await advanceTime(5000);

  expect(setMany).not.toHaveBeenCalled();
});

test('countdown ticks write nothing', async () => {
  const {dictatePhrase, services} = await createPairedStore();
  await dictatePhrase(PHRASE);
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await advanceTime(2900);

  expect(setMany).not.toHaveBeenCalled();
});

test('a deleted message stays deleted after a relaunch', async () => {
  const {sendPhrase, dispatch, relaunchApp} = await createPairedStore();
  dispatch(deleteMessage((await sendPhrase(PHRASE)).localId));
  await advanceTime(0);

  const {getMessages} = await relaunchApp();

  expect(getMessages()).toEqual([]);
});

test('tells the user about a failed write', async () => {
  const {getState} = await createStoreWithFailedWrite();

  expect(selectNotice(getState())).toEqual({name: 'writeFailed'});
});

test('repeats a failed write with the next change', async () => {
  const {dictatePhrase, relaunchApp} = await createStoreWithFailedWrite();

  await dictatePhrase(PHRASE);
  const {getState} = await relaunchApp();

  expect(selectCountdownSeconds(getState())).toBe(5);
});
