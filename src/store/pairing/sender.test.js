import {
  advanceTime,
  createPairedStore,
  createRevokedStore,
  PHRASE,
} from '../../../test/support/testStores';
import {cancelDraft} from '../draft/draftThunks';
import {reopenMessage, writeToRecipient} from '../draft/editThunks';
import {selectRecentRecipients} from '../messages/messageSelectors';
import {retryMessage} from '../messages/messageThunks';

test('a failed message can be retried after the same user pairs again', async () => {
  const {pairDevice, dispatch, getMessages, portal} = await createRevokedStore();
  await pairDevice();

  await dispatch(retryMessage(getMessages()[0].localId));

  expect(portal.messages).toMatchObject([{body: 'встреча в три'}]);
});

describe.each([
  ['with another portal', ({pairWithOtherPortal}) => pairWithOtherPortal()],
  ['as another user', ({pairDevice}) => pairDevice({userId: '200', userName: 'Пётр Лосев'})],
])('after pairing %s', (description, pairElsewhere) => {
  async function createStoreWithHistory() {
    const testStore = await createPairedStore();
    const sentMessage = await testStore.sendPhrase(PHRASE);
    await testStore.dictatePhrase(PHRASE);
    testStore.dispatch(cancelDraft());
    const [cancelledMessage] = testStore.getMessages();
    testStore.portal.revokeTokens();
    const failedMessage = await testStore.sendPhrase(PHRASE);
    await pairElsewhere(testStore);
    await advanceTime(0);
    return {...testStore, sentMessage, cancelledMessage, failedMessage};
  }

  test('an earlier message cannot be retried', async () => {
    const {dispatch, failedMessage, requests} = await createStoreWithHistory();
    requests.length = 0;

    await dispatch(retryMessage(failedMessage.localId));

    expect(requests).toEqual([]);
  });

  test('an earlier message cannot be reopened', async () => {
    const {dispatch, cancelledMessage, getDraft} = await createStoreWithHistory();

    dispatch(reopenMessage(cancelledMessage));

    expect(getDraft().status).toBe('idle');
  });

  test('an earlier recipient cannot be written to again', async () => {
    const {dispatch, sentMessage, getDraft} = await createStoreWithHistory();

    dispatch(writeToRecipient(sentMessage));

    expect(getDraft().status).toBe('idle');
  });

  test('an earlier recipient is not recent', async () => {
    const {getState} = await createStoreWithHistory();

    expect(selectRecentRecipients(getState())).toEqual([]);
  });

  test('an earlier stored draft is not resumed', async () => {
    const {cancelledMessage, relaunchApp, services} = await createStoreWithHistory();
    const record = {version: 1, data: {...cancelledMessage, status: 'countdown'}};
    services.keyValueStorage.entries[`message:${cancelledMessage.localId}`] =
      JSON.stringify(record);

    const {getDraft} = await relaunchApp();

    expect(getDraft().status).toBe('idle');
  });
});
