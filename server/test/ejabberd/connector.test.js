import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {createMessage, getOutcome} from '../support/apiClient.js';
import {createDeployment} from '../support/createDeployment.js';
import {createPageClient} from '../support/pageClient.js';
import {runScript} from '../support/serverProcess.js';
import {CHAT_SETTINGS, collectMessages, registerAccount, runAdminCommand} from './chatServer.js';

async function startFixture(testContext, settings) {
  const deployment = await createDeployment({...CHAT_SETTINGS, ...settings});
  testContext.after(deployment.close);
  return {
    ...(await deployment.startInstance()),
    database: deployment.database,
    sender: await registerAccount(testContext, 'olga', {'N.GIVEN': 'Ольга'}),
    recipient: await registerAccount(testContext, 'ivan', {
      'N.GIVEN': 'Иван',
      'N.FAMILY': 'Петров',
      'N.MIDDLE': 'Сергеевич',
      'ORG.ORGUNIT': 'Склад',
      TITLE: 'Кладовщик',
    }),
  };
}

async function startPairedFixture(testContext) {
  const fixture = await startFixture(testContext);
  const phone = await fixture.pairPhone(fixture.sender);
  const sendMessage = async fields =>
    getOutcome(await phone.sendMessage(createMessage({recipientId: 'ivan', ...fields})));
  return {...fixture, sendMessage};
}

describe('sign-in', () => {
  test('rejects a wrong password', async t => {
    const {url} = await startFixture(t);

    const {html} = await createPageClient(url).submitSignIn({login: 'olga', password: 'invalid'});

    assert.match(html, /Неверный логин или пароль/);
  });

  test('rejects the service account', async t => {
    const {url} = await startFixture(t);
    const form = {
      login: CHAT_SETTINGS.EJABBERD_API_USER,
      password: CHAT_SETTINGS.EJABBERD_API_PASSWORD,
    };

    assert.equal((await createPageClient(url).submitSignIn(form)).status, 401);
  });

  test('keeps the typed login in the form, escaped', async t => {
    const {url} = await startFixture(t);

    const {html} = await createPageClient(url).submitSignIn({login: '"><i>', password: 'invalid'});

    assert.match(html, /value="&quot;&gt;&lt;i&gt;"/);
  });

  test('reports a wrong EJABBERD_API_PASSWORD as a fault of the portal', async t => {
    const {url, sender} = await startFixture(t, {EJABBERD_API_PASSWORD: 'invalid'});

    assert.match(
      (await createPageClient(url).submitSignIn(sender)).html,
      /Портал сейчас недоступен/,
    );
  });
});

test('the directory lists the accounts that have a name in their vCard', async t => {
  const {sender, pairPhone} = await startFixture(t);
  await registerAccount(t, 'backup-robot');

  const {body} = await (await pairPhone(sender)).listColleagues();

  assert.deepEqual(body.colleagues.map(Object.values), [
    ['ivan', 'Иван', 'Петров', 'Сергеевич', 'Склад', 'Кладовщик', true],
    ['olga', 'Ольга', '', null, null, null, true],
  ]);
});

describe('sending', () => {
  for (const [description, body, expectedBody] of [
    ['keeps markup as text', '</body> &amp; [b]"да"\n😀', '</body> &amp; [b]"да"\n😀'],
    ['replaces characters that XML forbids', 'раз\u000Bдва\u0000три\uD800', 'раз два три'],
  ]) {
    test(description, async t => {
      const {recipient, sendMessage} = await startPairedFixture(t);

      const messages = await collectMessages(recipient, () => sendMessage({body}));

      assert.deepEqual(messages, [{from: 'olga@localhost', body: expectedBody}]);
    });
  }

  test('reaches a recipient who connects later', async t => {
    const {recipient, sendMessage} = await startPairedFixture(t);

    await sendMessage({body: 'ок'});

    assert.deepEqual(await collectMessages(recipient), [{from: 'olga@localhost', body: 'ок'}]);
  });

  for (const recipientId of ['unknown', 'ivan@localhost/phone', 'voice']) {
    test(`rejects the recipient ${recipientId}`, async t => {
      const {sendMessage} = await startPairedFixture(t);

      assert.equal(await sendMessage({recipientId}), '422 recipient_unavailable');
    });
  }

  test('never repeats a message whose outcome is unknown', async t => {
    const {database, recipient, sendMessage} = await startPairedFixture(t);
    const {localId} = createMessage();
    await sendMessage({localId});
    await database.executeQuery(
      "UPDATE deliveries SET status = 'sending', attempted_at = now() - interval '1 day'",
    );

    assert.equal(await sendMessage({localId}), '409 delivery_unknown');
    assert.equal((await collectMessages(recipient)).length, 1);
  });
});

describe('a paired phone', () => {
  for (const [command, parameters] of [
    ['unregister', {}],
    ['ban_account', {reason: 'dismissed'}],
    ['change_password', {newpass: crypto.randomUUID()}],
  ]) {
    test(`loses access within five minutes of ${command}`, async t => {
      const {database, sender, sendMessage} = await startPairedFixture(t);
      await runAdminCommand(command, sender, parameters);
      await database.executeQuery("UPDATE credentials SET verified_at = now() - interval '270 s'");

      assert.equal(await sendMessage(), '401 invalid_token');
    });
  }

  test('is unpaired by revoke-user with the chat address', async t => {
    const {database, sendMessage} = await startPairedFixture(t);

    await runScript('revoke-user', {DATABASE_URL: database.url}, ['Olga@localhost']);

    assert.equal(await sendMessage(), '401 invalid_token');
  });
});
