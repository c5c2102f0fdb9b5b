import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import pMap from 'p-map';
import {createApiClient, createMessage, getOutcome} from './support/apiClient.js';
import {startFixture, startPairedFixture} from './support/bitrix24Fixture.js';
import {createPageClient} from './support/pageClient.js';

/** Sends `requestCount` requests and returns the number of responses for each status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await pMap(Array(requestCount).keys(), sendRequest, {concurrency: 10});
  const countsByStatus = {};
  for (const {status} of responses) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

describe('sign-in', () => {
  function submitInvalidWebhook({url, standIn}, userId, headers) {
    const webhook = `${standIn.url}/rest/${userId}/invalid/`;
    return createPageClient(url, headers).submitSignIn({webhook});
  }

  test('allows ten failures for one user', async t => {
    const fixture = await startFixture(t);

    assert.deepEqual(await countStatuses(15, () => submitInvalidWebhook(fixture, 100)), {
      401: 10,
      429: 5,
    });
  });

  test('tells the user when to try again', async t => {
    const fixture = await startFixture(t);
    await countStatuses(10, () => submitInvalidWebhook(fixture, 100));

    assert.match((await submitInvalidWebhook(fixture, 100)).html, /Повторите через 15 минут/);
  });

  test('allows 300 failures from one address', async t => {
    const fixture = await startFixture(t);

    const counts = await countStatuses(302, index => submitInvalidWebhook(fixture, index + 1));

    assert.deepEqual(counts, {401: 300, 429: 2});
  });

  test('does not count successes', async t => {
    const {url, createForm} = await startFixture(t);

    for (let index = 0; index < 12; index++) {
      assert.equal((await createPageClient(url).submitSignIn(createForm())).status, 303);
    }
  });

  test('does not count attempts during a portal outage', async t => {
    const fixture = await startFixture(t);
    await fixture.standIn.close();

    for (let index = 0; index < 12; index++) {
      assert.equal((await submitInvalidWebhook(fixture, 100)).status, 502);
    }
  });
});

describe('pairing', () => {
  test('allows 300 requests a minute for each address that the proxy reports', async t => {
    const client = createApiClient((await startFixture(t)).url);
    const sendFrom = address => client.createPairing('unknown', {'X-Forwarded-For': address});

    assert.deepEqual(await countStatuses(302, () => sendFrom('192.0.2.1')), {400: 300, 429: 2});
    assert.equal(getOutcome(await sendFrom('192.0.2.2, 192.0.2.1')), '429 rate_limited');
    assert.equal(getOutcome(await sendFrom('192.0.2.2')), '400 invalid_code');
  });
});

describe('sending', () => {
  async function exhaustSendLimit(testContext) {
    const fixture = await startPairedFixture(testContext);
    assert.deepEqual(await countStatuses(120, () => fixture.phone.sendMessage()), {200: 120});
    return fixture;
  }

  test('allows 120 messages a minute across all instances', async t => {
    const {phone, startInstance} = await exhaustSendLimit(t);

    const response = await createApiClient((await startInstance()).url, phone.token).sendMessage();

    assert.equal(getOutcome(response), '429 rate_limited');
    assert.match(response.headers.get('Retry-After'), /^\d+$/);
  });

  test('does not limit a colleague at the same address', async t => {
    const {pairPhone} = await exhaustSendLimit(t);

    assert.equal(getOutcome(await (await pairPhone('2')).sendMessage()), '200');
  });

  test('resumes after a minute', async t => {
    const {phone, advanceDatabaseTime} = await exhaustSendLimit(t);
    await advanceDatabaseTime('1 minute');

    assert.equal(getOutcome(await phone.sendMessage()), '200');
  });
});

describe('request size', () => {
  test('rejects a request over 16 KiB', async t => {
    const {phone} = await startPairedFixture(t);

    const response = await phone.sendMessage(createMessage({padding: 'x'.repeat(16 * 1024)}));

    assert.equal(getOutcome(response), '400 invalid_request');
  });

  test('accepts the longest body written as JSON escapes', async t => {
    const {phone} = await startPairedFixture(t);
    const json = JSON.stringify(createMessage({body: '😀'.repeat(1000)}));
    const text = json.replaceAll('😀', '\\ud83d\\ude00');

    assert.equal(getOutcome(await phone.sendRequest('POST', '/api/v1/messages', {text})), '200');
  });
});
