import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {createApiClient, createMessage, getOutcome} from './support/apiClient.js';
import {startPairedFixture} from './support/bitrix24Fixture.js';

/** Sends a message that the portal neither posts nor refuses. */
async function sendUndeliveredMessage({standIn, phone}) {
  const message = createMessage();
  standIn.failNextCall('im.message.add', 500, 'INTERNAL_SERVER_ERROR');
  assert.equal(getOutcome(await phone.sendMessage(message)), '409 delivery_unknown');
  return message;
}

/** Sends a message that the portal posts without confirming it. */
async function sendUnconfirmedMessage({dropNextSendResponse, phone}, fields) {
  const message = createMessage(fields);
  dropNextSendResponse();
  assert.equal(getOutcome(await phone.sendMessage(message)), '409 delivery_unknown');
  return message;
}

async function repeatAfterTwoMinutes({advanceDatabaseTime, phone}, message) {
  await advanceDatabaseTime('2 minutes');
  return getOutcome(await phone.sendMessage(message));
}

describe('concurrent repeats', () => {
  async function sendToTwoProcesses({phone, startProcess}, message) {
    const processes = await Promise.all([startProcess(), startProcess()]);
    const clients = processes.map(({url}) => createApiClient(url, phone.token));
    return Promise.all(
      Array.from({length: 50}, (_, index) => clients[index % 2].sendMessage(message)),
    );
  }

  test('50 repeats across two instances deliver one message and share its result', async t => {
    const fixture = await startPairedFixture(t);

    const responses = await sendToTwoProcesses(fixture, createMessage());

    assert.deepEqual(fixture.getChatTexts(), ['встреча в три']);
    assert.deepEqual(new Set(responses.map(getOutcome)), new Set(['200']));
    assert.equal(new Set(responses.map(({body}) => JSON.stringify(body))).size, 1);
  });

  test('a repeat that overlaps a failed attempt gets its failure', async t => {
    const {phone, standIn, getChatTexts} = await startPairedFixture(t);
    const message = createMessage();
    standIn.failNextCall('im.message.add', 403, 'ACCESS_ERROR');
    standIn.interceptNextCall('im.dialog.messages.get', async ({executeCall}) => {
      await phone.sendMessage(message);
      return executeCall();
    });

    assert.equal(getOutcome(await phone.sendMessage(message)), '422 recipient_unavailable');
    assert.deepEqual(getChatTexts(), []);
  });

  test('50 repeats of an undelivered message send it again once', async t => {
    const fixture = await startPairedFixture(t);
    const message = await sendUndeliveredMessage(fixture);
    await fixture.advanceDatabaseTime('2 minutes');

    await sendToTwoProcesses(fixture, message);

    assert.deepEqual(fixture.getChatTexts(), ['встреча в три']);
  });
});

describe('a server that stops after the portal accepted the message', () => {
  async function startSending(testContext) {
    const fixture = await startPairedFixture(testContext);
    const server = await fixture.startProcess();
    const message = createMessage();
    const acceptance = fixture.delayNextSendResponse();
    const response = createApiClient(server.url, fixture.phone.token).sendMessage(message);
    return {fixture, server, message, response, sendPortalResponse: await acceptance};
  }

  test('SIGKILL and a retry deliver one message', async t => {
    const {fixture, server, message, response} = await startSending(t);

    await Promise.all([server.close('SIGKILL'), assert.rejects(response, /fetch failed/)]);

    assert.equal(await repeatAfterTwoMinutes(fixture, message), '200');
    assert.deepEqual(fixture.getChatTexts(), ['встреча в три']);
  });

  test('SIGTERM lets the request finish', async t => {
    const {server, response, sendPortalResponse} = await startSending(t);

    const exit = server.close('SIGTERM');
    await server.waitForOutput(/Shutting down/);
    sendPortalResponse();

    assert.equal(getOutcome(await response), '200');
    assert.equal((await exit).exitCode, 0);
  });
});

describe('a repeat after an unknown outcome', () => {
  test('succeeds at once if the message is in the chat', async t => {
    const fixture = await startPairedFixture(t);
    const message = await sendUnconfirmedMessage(fixture);

    assert.equal(getOutcome(await fixture.phone.sendMessage(message)), '200');
    assert.deepEqual(fixture.getChatTexts(), ['встреча в три']);
  });

  test('finds a message whose brackets were replaced', async t => {
    const fixture = await startPairedFixture(t);
    const message = await sendUnconfirmedMessage(fixture, {body: 'пункт [3]'});

    assert.equal(await repeatAfterTwoMinutes(fixture, message), '200');
    assert.deepEqual(fixture.getChatTexts(), ['пункт (3)']);
  });

  test('sends nothing during the first two minutes', async t => {
    const fixture = await startPairedFixture(t);
    const message = await sendUndeliveredMessage(fixture);
    await fixture.advanceDatabaseTime('100 seconds');

    assert.equal(getOutcome(await fixture.phone.sendMessage(message)), '409 delivery_unknown');
    assert.deepEqual(fixture.getChatTexts(), []);
  });

  test('sends again after two minutes if the chat lacks the message', async t => {
    const fixture = await startPairedFixture(t);
    const message = await sendUndeliveredMessage(fixture);

    assert.equal(await repeatAfterTwoMinutes(fixture, message), '200');
    assert.deepEqual(fixture.getChatTexts(), ['встреча в три']);
  });

  test('sends nothing if the chat cannot be read', async t => {
    const fixture = await startPairedFixture(t);
    const message = await sendUnconfirmedMessage(fixture);
    fixture.standIn.failNextCall('im.dialog.messages.get', 503, 'QUERY_LIMIT_EXCEEDED');

    assert.equal(await repeatAfterTwoMinutes(fixture, message), '409 delivery_unknown');
    assert.deepEqual(fixture.getChatTexts(), ['встреча в три']);
  });

  test('does not match the same text from before the attempt', async t => {
    const fixture = await startPairedFixture(t);
    fixture.portal.addMessage({authorId: '100', recipientId: '1', text: 'встреча в три'});
    const message = await sendUndeliveredMessage(fixture);

    await repeatAfterTwoMinutes(fixture, message);

    assert.deepEqual(fixture.getChatTexts(), ['встреча в три', 'встреча в три']);
  });

  test('does not match the same text of a later delivery', async t => {
    const fixture = await startPairedFixture(t);
    const message = await sendUndeliveredMessage(fixture);
    await fixture.phone.sendMessage(createMessage());

    await repeatAfterTwoMinutes(fixture, message);

    assert.deepEqual(fixture.getChatTexts(), ['встреча в три', 'встреча в три']);
  });

  test('does not match the same text of a delivery that is still running', async t => {
    const fixture = await startPairedFixture(t);
    const message = await sendUndeliveredMessage(fixture);
    const acceptance = fixture.delayNextSendResponse();
    const runningSend = fixture.phone.sendMessage(createMessage());
    const sendPortalResponse = await acceptance;

    const repeat = await fixture.phone.sendMessage(message);
    sendPortalResponse();

    assert.equal(getOutcome(repeat), '409 delivery_unknown');
    assert.equal(getOutcome(await runningSend), '200');
  });

  test('gives two unconfirmed messages with the same text one chat message each', async t => {
    const fixture = await startPairedFixture(t);
    const firstMessage = await sendUnconfirmedMessage(fixture);
    const secondMessage = await sendUnconfirmedMessage(fixture);

    assert.equal(await repeatAfterTwoMinutes(fixture, firstMessage), '200');
    assert.equal(await repeatAfterTwoMinutes(fixture, secondMessage), '200');
    assert.deepEqual(fixture.getChatTexts(), ['встреча в три', 'встреча в три']);
  });
});

describe('a portal that responds after the response timeout', () => {
  test('gives delivery_unknown, and its late confirmation is saved', async t => {
    const {phone, database, startProcess, delayNextSendResponse} = await startPairedFixture(t);
    const server = await startProcess();
    const acceptance = delayNextSendResponse();

    const response = await createApiClient(server.url, phone.token).sendMessage();
    const sendPortalResponse = await acceptance;
    sendPortalResponse();
    await server.close();

    assert.equal(getOutcome(response), '409 delivery_unknown');
    assert.deepEqual(await database.executeQuery('SELECT status FROM deliveries'), [
      {status: 'sent'},
    ]);
  });
});

describe('other repeats', () => {
  test('a repeat after a definite failure is sent at once', async t => {
    const {phone, standIn, getChatTexts} = await startPairedFixture(t);
    const message = createMessage();
    standIn.failNextCall('im.message.add', 503, 'QUERY_LIMIT_EXCEEDED');

    assert.equal(getOutcome(await phone.sendMessage(message)), '429 rate_limited');
    assert.equal(getOutcome(await phone.sendMessage(message)), '200');
    assert.deepEqual(getChatTexts(), ['встреча в три']);
  });

  test('a localId in upper case is the same localId', async t => {
    const {phone, getChatTexts} = await startPairedFixture(t);

    await phone.sendMessage(createMessage({localId: '0b8f3c1e-7a52-4d6b-9c0a-5e4f2d1a6b7c'}));
    await phone.sendMessage(createMessage({localId: '0B8F3C1E-7A52-4D6B-9C0A-5E4F2D1A6B7C'}));

    assert.deepEqual(getChatTexts(), ['встреча в три']);
  });

  test('a localId with another recipient is rejected', async t => {
    const {phone} = await startPairedFixture(t);
    const message = createMessage({recipientId: '1'});
    await phone.sendMessage(message);

    const response = await phone.sendMessage({...message, recipientId: '2'});

    assert.equal(getOutcome(response), '400 invalid_request');
  });
});
