import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {createApiClient, getOutcome} from './support/apiClient.js';
import {startFixture, startPairedFixture} from './support/bitrix24Fixture.js';
import {runScript} from './support/serverProcess.js';

async function getHealthStatus({url}) {
  return (await fetch(`${url}/health`)).status;
}

describe('start', () => {
  test('names every missing setting', async () => {
    assert.deepEqual(await runScript('start', {CONNECTOR: 'bitrix24'}), {
      exitCode: 1,
      output: `Invalid settings:
  DATABASE_URL is not set
  PUBLIC_URL is not set
  ENCRYPTION_KEY is not set
  BITRIX24_URL is not set
`,
    });
  });

  test('names DATABASE_URL when the database refuses connections', async t => {
    const {environment, database} = await startFixture(t);
    await database.startOutage();

    const {exitCode, output} = await runScript('start', environment);

    assert.equal(exitCode, 1);
    assert.match(output, /^Cannot migrate the database at DATABASE_URL: /);
  });

  test('refuses an ENCRYPTION_KEY that differs from that of the stored data', async t => {
    const {environment} = await startPairedFixture(t);

    assert.deepEqual(
      await runScript('start', {
        ...environment,
        ENCRYPTION_KEY: 'ab'.repeat(32),
        LOG_LEVEL: 'error',
      }),
      {
        exitCode: 1,
        output: 'ENCRYPTION_KEY does not decrypt the credentials in this database\n',
      },
    );
  });

  test('lets two instances migrate an empty database together', async t => {
    const {database, startInstance} = await startFixture(t);
    await database.executeQuery(
      'DROP TABLE migrations, credentials, sessions, pairing_codes, pairings, deliveries, rate_limits',
    );

    const instances = await Promise.all([startInstance(), startInstance()]);

    assert.deepEqual(await Promise.all(instances.map(getHealthStatus)), [200, 200]);
  });

  test('serves from the root of a host', async t => {
    const {pairPhone} = await startFixture(t, {PUBLIC_URL: 'https://voice.example.ru/'});

    assert.equal(getOutcome(await (await pairPhone()).sendMessage()), '200');
  });
});

describe('a database outage', () => {
  test('gives portal_unavailable until the database is back', async t => {
    const {phone, database, startProcess} = await startPairedFixture(t);
    const client = createApiClient((await startProcess()).url, phone.token);

    await database.startOutage();
    assert.equal(getOutcome(await client.sendMessage()), '502 portal_unavailable');
    assert.equal(getOutcome(await client.listColleagues()), '502 portal_unavailable');

    await database.endOutage();
    assert.equal(getOutcome(await client.sendMessage()), '200');
  });

  test('fails the health check', async t => {
    const fixture = await startFixture(t);
    await fixture.database.startOutage();

    assert.equal(await getHealthStatus(fixture), 503);
  });

  test('shows an error on the voice page', async t => {
    const {database, createSession} = await startFixture(t);
    const page = await createSession();
    await database.startOutage();

    assert.match((await page.openPage()).html, /Сервис временно недоступен/);
  });

  test('that starts after the portal accepted a message still reports it sent', async t => {
    const {phone, database, delayNextSendResponse} = await startPairedFixture(t);
    const acceptance = delayNextSendResponse();
    const response = phone.sendMessage();
    const sendPortalResponse = await acceptance;

    await database.startOutage();
    sendPortalResponse();

    assert.equal(getOutcome(await response), '200');
  });
});

describe('pruning', () => {
  async function countRowsAfterPruning(testContext, interval) {
    const fixture = await startPairedFixture(testContext);
    await fixture.phone.sendMessage();
    await fixture.createSession('2');
    await fixture.advanceDatabaseTime(interval);

    await fixture.startInstance();

    const [rowCounts] = await fixture.database.executeQuery(`SELECT
      (SELECT count(*)::int FROM pairing_codes) AS codes,
      (SELECT count(*)::int FROM sessions) AS sessions,
      (SELECT count(*)::int FROM credentials) AS credentials,
      (SELECT count(*)::int FROM pairings) AS pairings,
      (SELECT count(*)::int FROM deliveries) AS deliveries,
      (SELECT count(*)::int FROM rate_limits) AS limits`);
    return rowCounts;
  }

  test('keeps a recently expired code and the current sessions', async t => {
    assert.partialDeepStrictEqual(await countRowsAfterPruning(t, '20 minutes'), {
      codes: 1,
      sessions: 2,
      credentials: 2,
    });
  });

  test('keeps only pairings, their credentials and deliveries after ten years', async t => {
    assert.deepEqual(await countRowsAfterPruning(t, '10 years'), {
      codes: 0,
      sessions: 0,
      credentials: 1,
      pairings: 1,
      deliveries: 1,
      limits: 0,
    });
  });
});
