import {advanceTime, createPairedStore, PHRASE} from '../../../test/support/testStores';
import {editsChanged, editsDiscarded} from './draftSlice';
import {cancelDraft} from './draftThunks';
import {editDraft, reopenMessage, saveEdits, sendEdits} from './editThunks';

async function createEditingStore(changes, phrase = PHRASE) {
  const testStore = await createPairedStore();
  await testStore.dictatePhrase(phrase);
  testStore.dispatch(editDraft());
  testStore.dispatch(editsChanged(changes));
  return testStore;
}

test('sends nothing while Edit is open', async () => {
  const {portal} = await createEditingStore({});

  await advanceTime(60000);

  expect(portal.messages).toEqual([]);
});

test('Send delivers the trimmed edits at once, as the one message of the draft', async () => {
  const {dispatch, getMessages, portal} = await createEditingStore({body: ' встреча в пять\n'});
  dispatch(editsChanged({recipient: portal.colleagues[1]}));

  await dispatch(sendEdits());

  expect(portal.messages).toMatchObject([{recipientId: '2', body: 'встреча в пять'}]);
  expect(getMessages()).toMatchObject([{recipientName: 'Анна Смирнова', status: 'sent'}]);
});

test.each([
  ['Save', saveEdits],
  ['Send', sendEdits],
])('%s ignores invalid edits', async (buttonName, createAction) => {
  const {dispatch, getDraft} = await createEditingStore({body: ' '});

  await dispatch(createAction());

  expect(getDraft().status).toBe('editing');
});

test.each([
  ['paused', PHRASE, 'встреча в три'],
  ['notFound', 'Скажи Анне Смерновой, что счёт оплачен', 'счёт оплачен'],
  ['emptyBody', 'Скажи Ивану Петрову', ''],
])('Back returns to the unchanged %s draft', async (status, phrase, body) => {
  const {dispatch, getDraft} = await createEditingStore({body: 'другой текст'}, phrase);

  dispatch(editsDiscarded());

  expect(getDraft()).toMatchObject({status, body});
});

test('a cancellation during Edit keeps the typed text in the feed', async () => {
  const {dispatch, getMessages} = await createEditingStore({body: 'встреча в пять'});

  dispatch(cancelDraft());

  expect(getMessages()).toMatchObject([{status: 'cancelled', body: 'встреча в пять'}]);
});

test('a reopened message is sent under a new localId', async () => {
  const {dispatch, getMessages} = await createEditingStore({});
  dispatch(cancelDraft());
  const [cancelledMessage] = getMessages();

  dispatch(reopenMessage(cancelledMessage));
  await dispatch(sendEdits());

  expect(getMessages()).toMatchObject([
    {status: 'sent', body: 'встреча в три'},
    {status: 'cancelled'},
  ]);
  expect(getMessages()[0].localId).not.toBe(cancelledMessage.localId);
});

test('a cancellation during Edit keeps the corrected recipient', async () => {
  const {dispatch, getMessages, portal} = await createEditingStore({});
  dispatch(editsChanged({recipient: portal.colleagues[1]}));

  dispatch(cancelDraft());

  expect(getMessages()).toMatchObject([{status: 'cancelled', recipientId: '2'}]);
});
