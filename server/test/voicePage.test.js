import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {getOutcome} from './support/apiClient.js';
import {startFixture, startPairedFixture} from './support/bitrix24Fixture.js';
import {createPageClient} from './support/pageClient.js';

const SIGN_IN_HEADING = /Вход через Битрикс24/;

describe('sign-in', () => {
  for (const [description, createWebhook, expectedError] of [
    ['text that is not a webhook', () => 'мой пароль', /Это не адрес вебхука/],
    [
      'a webhook of another host',
      standIn => standIn.createWebhookUrl('100').replace('127.0.0.1', 'localhost'),
      /Это вебхук другого портала/,
    ],
    [
      'an unknown webhook',
      standIn => `${standIn.url}/rest/100/unknown/`,
      /Портал не принял вебхук/,
    ],
    [
      'a webhook without the im scope',
      standIn => standIn.createWebhookUrl('100', ['user_brief', 'department']),
      /Вебхуку не хватает прав/,
    ],
    [
      'a dismissed employee',
      standIn => standIn.createWebhookUrl('12'),
      /только действующим сотрудникам/,
    ],
  ]) {
    test(`explains the refusal of ${description}`, async t => {
      const {url, standIn} = await startFixture(t);
      const page = createPageClient(url);

      const {html} = await page.submitSignIn({webhook: createWebhook(standIn)});

      assert.match(html, expectedError);
      assert.match((await page.openPage()).html, SIGN_IN_HEADING);
    });
  }

  test('explains the refusal of a cloud portal', async t => {
    const {url, portal, createForm} = await startFixture(t);
    portal.license = 'ru_pro100';

    assert.match(
      (await createPageClient(url).submitSignIn(createForm())).html,
      /Это облачный портал/,
    );
  });

  test('opens without a trailing slash', async t => {
    const {url} = await startFixture(t);

    assert.match((await createPageClient(url).openPage('')).html, SIGN_IN_HEADING);
  });
});

describe('the session', () => {
  test('has a secure cookie that is limited to the sub-path', async t => {
    const {url, createForm} = await startFixture(t);

    const {headers} = await createPageClient(url).submitSignIn(createForm());

    assert.match(
      headers.get('Set-Cookie'),
      /^__Secure-vestochka-session=[\w-]{43}; Max-Age=1800; Path=\/voice; HttpOnly; Secure; SameSite=Lax$/,
    );
  });

  test('ends after 30 minutes', async t => {
    const {createSession, advanceDatabaseTime} = await startFixture(t);
    const page = await createSession();
    await advanceDatabaseTime('30 minutes');

    assert.match((await page.openPage()).html, SIGN_IN_HEADING);
  });

  test('cannot be restored from its cookie after sign-out', async t => {
    const page = await (await startFixture(t)).createSession();
    const token = page.cookies.get('__Secure-vestochka-session');

    await page.submitForm('/sign-out');
    page.cookies.set('__Secure-vestochka-session', token);

    assert.match((await page.openPage()).html, SIGN_IN_HEADING);
  });
});

describe('the page', () => {
  test('puts a Cyrillic host in the QR code as punycode', async t => {
    const {createSession} = await startFixture(t, {PUBLIC_URL: 'https://Портал.рф:8443/voice/'});

    const {portalUrl} = await (await createSession()).readQrPayload();

    assert.equal(portalUrl, 'https://xn--80awhdgm.xn--p1ai:8443/voice');
  });

  test("escapes the user's name", async t => {
    const {portal, createSession} = await startFixture(t);
    portal.findUser('100').NAME = '<i>Ольга</i>';

    const {html} = await (await createSession()).openPage();

    assert.match(html, /&lt;i&gt;Ольга&lt;\/i&gt; Соколова/);
    assert.doesNotMatch(html, /<i>/);
  });

  test('forbids outside assets and framing', async t => {
    const {headers} = await createPageClient((await startFixture(t)).url).openPage();

    assert.equal(
      headers.get('Content-Security-Policy'),
      "default-src 'self';base-uri 'none';form-action 'self';frame-ancestors 'none'",
    );
  });

  test('answers an unknown path with a page in Russian', async t => {
    const {status, html} = await createPageClient((await startFixture(t)).url).openPage('/unknown');

    assert.equal(status, 404);
    assert.match(html, /Страница не найдена/);
  });

  for (const path of ['/', '/sign-out', '/phones/0b8f3c1e-7a52-4d6b-9c0a-5e4f2d1a6b7c/revoke']) {
    test(`rejects a post to ${path} with an invalid CSRF token`, async t => {
      const {createSession, createForm} = await startFixture(t);
      const page = await createSession();

      const {status, html} = await page.submitForm(path, {...createForm(), _csrf: 'invalid'});

      assert.equal(status, 400);
      assert.match(html, /Действие не выполнено/);
    });
  }
});

describe('paired phones', () => {
  test('Revoke unpairs only the chosen phone', async t => {
    const {phone: olderPhone, pairPhone, createSession} = await startPairedFixture(t);
    const newerPhone = await pairPhone();
    const page = await createSession();

    await page.submitForm((await page.listRevokePaths())[0]);

    assert.equal(getOutcome(await newerPhone.sendMessage()), '401 invalid_token');
    assert.equal(getOutcome(await olderPhone.sendMessage()), '200');
  });

  test("a colleague neither sees nor revokes the user's phone", async t => {
    const {phone, createSession} = await startPairedFixture(t);
    const [revokePath] = await (await createSession()).listRevokePaths();
    const colleaguePage = await createSession('2');

    assert.deepEqual(await colleaguePage.listRevokePaths(), []);
    await colleaguePage.submitForm(revokePath);
    assert.equal(getOutcome(await phone.sendMessage()), '200');
  });

  test('Revoke in an expired session asks the user to sign in and repeat it', async t => {
    const {createSession, advanceDatabaseTime} = await startPairedFixture(t);
    const page = await createSession();
    const [revokePath] = await page.listRevokePaths();
    await advanceDatabaseTime('30 minutes');

    const {headers} = await page.submitForm(revokePath);
    const {html} = await page.openPage(headers.get('Location').replace('/voice', ''));

    assert.match(html, /Сеанс закончился. Войдите и повторите действие./);
  });
});
