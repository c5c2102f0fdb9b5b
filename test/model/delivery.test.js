import fc from 'fast-check';
import {selectSender} from '../../src/store/pairing/sender';
import {advanceTime, createPairedStore} from '../support/testStores';
import {COMMANDS} from './commands';
import {createDeliveryModel} from './createDeliveryModel';

const SEED = 20270115;
const SEQUENCE_COUNT = 1000;
const FREQUENT_COMMAND_NAMES = ['dictateMessage', 'dictateMessage', 'waitSomeTime', 'sendDraftNow'];
const RECIPIENT_ID_BY_NAME = {'Иван Петров': '1', 'Анна Смирнова': '2'};

const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(COMMANDS), ...FREQUENT_COMMAND_NAMES),
  fc.nat(29),
);

function getSortedBodies(messages) {
  return messages.map(({body}) => body).sort();
}

function expectNothingDoubled({app: {portal}}) {
  const bodies = getSortedBodies(portal.messages);
  expect(bodies).toEqual([...new Set(bodies)]);
}

// This checks requests, which is stricter than deliveries: the portal may have refused one.
function expectNothingSentUnasked({app, model}) {
  const allowedBodies = getSortedBodies(
    model.messages.filter(({isSubmitted, isDemo}) => isSubmitted && !isDemo),
  );
  const postedMessages = app.requests
    .filter(({path}) => path === '/api/v1/messages')
    .map(({body}) => body);
  expect(postedMessages.filter(({body}) => !allowedBodies.includes(body))).toEqual([]);
}

function expectSentMessagesArrived({app, model}) {
  const sentMessages = app.getMessages().filter(({status, demo}) => status === 'sent' && !demo);
  for (const {localId, body} of sentMessages) {
    const {recipientName} = model.messages.find(message => message.body === body);
    const delivery = app.portal.messages.find(message => message.localId === localId);
    expect(delivery).toMatchObject({body, recipientId: RECIPIENT_ID_BY_NAME[recipientName]});
  }
}

function expectNothingLost({app, model}) {
  const keptMessages = model.messages.filter(({isDeleted}) => !isDeleted);
  expect(getSortedBodies(app.getMessages())).toEqual(getSortedBodies(keptMessages));
}

test('no sequence of events loses a message, doubles one or sends one unasked', async () => {
  let deliveryCount = 0;

  async function runSequence(steps) {
    jest.clearAllTimers();
    const run = {app: await createPairedStore(), model: createDeliveryModel(), bodyCount: 0};
    for (const [commandName, choice] of steps) {
      await COMMANDS[commandName](run, choice);
      await advanceTime(0);
      if (!selectSender(run.app.getState())) {
        // A revocation cancels the draft.
        run.model.clearDraft();
      }
      expectNothingDoubled(run);
      expectNothingSentUnasked(run);
      expectSentMessagesArrived(run);
      expectNothingLost(run);
    }
    deliveryCount += run.app.portal.messages.length;
  }

  const sequenceArbitrary = fc.array(stepArbitrary, {maxLength: 50, size: 'max'});
  await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
    seed: SEED,
    numRuns: SEQUENCE_COUNT,
  });

  // The invariants would also hold for a store that never sends anything.
  expect(deliveryCount).toBeGreaterThan(SEQUENCE_COUNT / 2);
});
