import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {createApiClient, getOutcome} from './support/apiClient.js';
import {startFixture, startPairedFixture} from './support/bitrix24Fixture.js';
import {runScript} from './support/serverProcess.js';

describe('a paired phone', () => {
  for (const callName of ['listColleagues', 'sendMessage']) {
    test(`loses ${callName} within five minutes of the dismissal`, async t => {
      const {phone, portal, advanceDatabaseTime} = await startPairedFixture(t);
      portal.findUser('100').ACTIVE = false;
      await advanceDatabaseTime('4 minutes 30 seconds');

      assert.equal(getOutcome(await phone[callName]()), '403 user_deactivated');
    });
  }

  test('gets no cached directory while the portal cannot confirm the employee', async t => {
    const {phone, standIn, advanceDatabaseTime} = await startPairedFixture(t);
    await phone.listColleagues();
    await standIn.close();
    await advanceDatabaseTime('5 minutes');

    assert.equal(getOutcome(await phone.listColleagues()), '502 portal_unavailable');
  });

  test('is unpaired, and its credential erased, when the webhook is deleted', async t => {
    const {phone, portal, database} = await startPairedFixture(t);
    portal.webhooksBySecret.clear();

    assert.equal(getOutcome(await phone.sendMessage()), '401 invalid_token');
    assert.deepEqual(await database.executeQuery('SELECT * FROM credentials'), []);
  });

  test('does not inherit the credential of a later sign-in', async t => {
    const {phone, portal, createSession} = await startPairedFixture(t);
    portal.webhooksBySecret.clear();
    await createSession();

    assert.equal(getOutcome(await phone.sendMessage()), '401 invalid_token');
  });

  for (const [statusCode, errorCode] of [
    [401, 'OVERLOAD_LIMIT'],
    [401, 'insufficient_scope'],
    [403, 'PORTAL_DELETED'],
  ]) {
    test(`stays paired after the portal answers ${statusCode} ${errorCode}`, async t => {
      const {phone, standIn} = await startPairedFixture(t);
      standIn.failNextCall('im.message.add', statusCode, errorCode);

      assert.equal(getOutcome(await phone.sendMessage()), '502 portal_unavailable');
      assert.equal(getOutcome(await phone.sendMessage()), '200');
    });
  }

  test('can unpair while the portal is down', async t => {
    const {phone, standIn, advanceDatabaseTime} = await startPairedFixture(t);
    await advanceDatabaseTime('1 day');
    await standIn.close();

    assert.equal(getOutcome(await phone.deletePairing()), '204');
  });
});

describe('a pairing code', () => {
  async function issueCode(testContext) {
    const fixture = await startFixture(testContext);
    const page = await fixture.createSession();
    const {code} = await page.readQrPayload();
    const redeemCode = async () =>
      getOutcome(await createApiClient(fixture.url).createPairing(code));
    return {...fixture, page, redeemCode};
  }

  test('stays valid after a portal failure', async t => {
    const {standIn, redeemCode} = await issueCode(t);
    standIn.failNextCall('app.info', 500, 'INTERNAL_SERVER_ERROR');

    assert.equal(await redeemCode(), '502 portal_unavailable');
    assert.equal(await redeemCode(), '200');
  });

  test('is invalid once its owner is dismissed', async t => {
    const {portal, advanceDatabaseTime, redeemCode} = await issueCode(t);
    portal.findUser('100').ACTIVE = false;
    await advanceDatabaseTime('4 minutes');

    assert.equal(await redeemCode(), '400 invalid_code');
  });

  test('expires when the page issues a new one', async t => {
    const {page, redeemCode} = await issueCode(t);
    await page.openPage();

    assert.equal(await redeemCode(), '410 expired_code');
  });

  test('is invalid after sign-out', async t => {
    const {page, redeemCode} = await issueCode(t);
    await page.submitForm('/sign-out');

    assert.equal(await redeemCode(), '400 invalid_code');
  });
});

describe('revoke-user', () => {
  const revokeUser = (database, ...commandArguments) =>
    runScript('revoke-user', {DATABASE_URL: database.url}, commandArguments);

  test('unpairs the phones of that user only', async t => {
    const {database, phone, pairPhone} = await startPairedFixture(t);
    const phones = [phone, await pairPhone(), await pairPhone('2')];

    const result = await revokeUser(database, ' 100 ');
    const responses = await Promise.all(phones.map(client => client.listColleagues()));

    assert.deepEqual(result, {
      exitCode: 0,
      output: 'Revoked user "100" (Ольга Соколова). Unpaired phones: 2.\n',
    });
    assert.deepEqual(responses.map(getOutcome), ['401 invalid_token', '401 invalid_token', '200']);
  });

  test("ends the user's sessions on the voice page", async t => {
    const {database, createSession} = await startFixture(t);
    const page = await createSession();

    await revokeUser(database, '100');

    assert.match((await page.openPage()).html, /Вход через Битрикс24/);
  });

  test('fails for an unknown user', async t => {
    const {database} = await startFixture(t);

    assert.deepEqual(await revokeUser(database, '7'), {
      exitCode: 1,
      output: 'User "7" has no paired phone or session. Nothing was revoked.\n',
    });
  });

  test('prints its usage without an argument', async () => {
    const {exitCode, output} = await runScript('revoke-user', {});

    assert.equal(exitCode, 1);
    assert.match(output, /^Usage: npm run revoke-user/);
  });
});
