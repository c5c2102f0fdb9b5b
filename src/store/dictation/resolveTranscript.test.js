import {advanceTime, createPairedStore} from '../../../test/support/testStores';

function getCandidateIds(draft) {
  return draft.candidates.map(({colleague}) => colleague.id);
}

test('pauses on an unconfirmed match', async () => {
  const {dictatePhrase, getDraft} = await createPairedStore();

  await dictatePhrase('Скажи Петровой, что отчёт готов');

  expect(getDraft()).toMatchObject({
    status: 'paused',
    pauseReason: 'unconfirmed',
    recipient: {id: '1'},
  });
});

test('lists the most recently messaged namesake first, and still waits for a choice', async () => {
  const {sendPhrase, dictatePhrase, getDraft} = await createPairedStore();
  await sendPhrase('Скажи Сергею Павловичу, что склад открыт');
  await sendPhrase('Скажи Сергею Олеговичу, что сборка готова');

  await dictatePhrase('Скажи Сергею Иванову привет');
  await advanceTime(10000);

  expect(getDraft().status).toBe('selectingRecipient');
  expect(getCandidateIds(getDraft())).toEqual(['4', '3']);
});

test('ranks agreement with the spoken form above recency', async () => {
  const {sendPhrase, dictatePhrase, getDraft} = await createPairedStore();
  await sendPhrase('Скажи Сергею Олеговичу, что сборка готова');

  await dictatePhrase('Скажи Ивановой привет');

  expect(getCandidateIds(getDraft())).toEqual(['6', '4', '3']);
});

test('does not find an inactive colleague', async () => {
  const {dictatePhrase, getDraft} = await createPairedStore();

  await dictatePhrase('Скажи Ивану Сидорову привет');

  expect(getDraft().status).toBe('notFound');
});

test('keeps the recipient of a phrase without a body, and stores no message', async () => {
  const {dictatePhrase, getDraft, getMessages} = await createPairedStore();

  await dictatePhrase('Скажи Ивану Петрову');

  expect(getDraft()).toMatchObject({status: 'emptyBody', recipient: {id: '1'}});
  expect(getMessages()).toEqual([]);
});

test('opens a body of more than 1000 characters in Edit, whole', async () => {
  const {dictatePhrase, getDraft} = await createPairedStore();
  const body = 'очень важно '.repeat(100).trim();

  await dictatePhrase(`Скажи Ивану Петрову, что ${body}`);

  expect(getDraft()).toMatchObject({status: 'editing', edits: {body, recipient: {id: '1'}}});
});
