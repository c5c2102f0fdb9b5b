import {advanceTime, createPairedStore, PHRASE} from '../../../test/support/testStores';
import {selectFeedMessages, selectRecentRecipients} from '../messages/messageSelectors';
import {setDemoMode} from './setDemoMode';

describe.each([
  ['on', true],
  ['off', false],
])('switching demo mode %s', (description, isDemoMode) => {
  async function createStoreInOtherMode() {
    const testStore = await createPairedStore();
    testStore.dispatch(setDemoMode(!isDemoMode));
    return testStore;
  }

  test('cancels the draft', async () => {
    const {dictatePhrase, dispatch, getMessages} = await createStoreInOtherMode();
    await dictatePhrase(PHRASE);

    dispatch(setDemoMode(isDemoMode));
    await advanceTime(10000);

    expect(getMessages()).toMatchObject([{status: 'cancelled'}]);
  });

  test("hides the other mode's messages and recipients", async () => {
    const {sendPhrase, dispatch, getState} = await createStoreInOtherMode();
    await sendPhrase(PHRASE);

    dispatch(setDemoMode(isDemoMode));

    expect(selectFeedMessages(getState())).toEqual([]);
    expect(selectRecentRecipients(getState())).toEqual([]);
  });
});
