import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {createDeployment} from '../support/createDeployment.js';
import {decodeQrFromScreenshot, launchChromium} from './browser.js';
import {CHAT_SETTINGS, collectMessages, registerAccount} from './chatServer.js';
import {
  createPortalClient,
  createTestStore,
  selectRevocationCode,
  unpairDevice,
} from './loadApp.js';

// The port is fixed because PUBLIC_URL, which the app reads from the QR code, must contain it.
const PORT = '15480';
const ORIGIN = `http://127.0.0.1:${PORT}`;
const PHRASE = 'Скажи Ивану Петрову, что встреча в три';

let browser;

before(async () => {
  browser = await launchChromium();
});

after(() => browser.close());

async function startFixture(testContext) {
  const page = await browser.newPage({colorScheme: 'dark', timezoneId: 'Asia/Novosibirsk'});
  testContext.after(() => page.close());
  const deployment = await createDeployment({
    ...CHAT_SETTINGS,
    PORT,
    PUBLIC_URL: `${ORIGIN}/voice`,
  });
  testContext.after(deployment.close);
  const {url} = await deployment.startProcess();
  const sender = await registerAccount(testContext, 'olga', {
    'N.GIVEN': 'Ольга',
    'N.FAMILY': 'Соколова',
  });
  const recipient = await registerAccount(testContext, 'ivan', {
    'N.GIVEN': 'Иван',
    'N.FAMILY': 'Петров',
  });

  async function submitSignIn() {
    await page.goto(url);
    await page.getByLabel('Логин').fill(' Olga@localhost');
    await page.getByLabel('Пароль').fill(sender.password);
    await page.getByRole('button', {name: 'Войти'}).click();
    await page.waitForURL(`${url}/`);
  }

  async function pairApp() {
    await submitSignIn();
    const app = await createTestStore({
      portalClient: createPortalClient({proxy: false}),
      allowedHttpOrigins: [ORIGIN],
    });
    await app.scanCode(await decodeQrFromScreenshot(page));
    await page.waitForURL(`${url}/paired`);
    return app;
  }

  return {page, database: deployment.database, recipient, submitSignIn, pairApp};
}

test("a dictated phrase reaches the colleague once, in the sender's name", async t => {
  const {recipient, pairApp} = await startFixture(t);
  const app = await pairApp();

  const messages = await collectMessages(recipient, () => app.sendPhrase(PHRASE));

  assert.deepEqual(messages, [{from: 'olga@localhost', body: 'встреча в три'}]);
  assert.equal(app.getMessages()[0].status, 'sent');
});

test('Revoke on the page makes the next send a 401', async t => {
  const {page, recipient, pairApp} = await startFixture(t);
  const app = await pairApp();

  await page.getByRole('button', {name: 'Отвязать', exact: true}).click();
  await page.getByRole('button', {name: 'Отвязать телефон'}).click();
  await page.getByText('Телефон отвязан').waitFor();
  const messages = await collectMessages(recipient, () => app.sendPhrase(PHRASE));

  assert.deepEqual(messages, []);
  assert.equal(selectRevocationCode(app.getState()), 'invalidToken');
});

test('Unpair in the app removes the phone from the page', async t => {
  const {page, pairApp} = await startFixture(t);
  const app = await pairApp();
  const deletePairing = t.mock.method(app.services.portalClient, 'deletePairing');

  await app.dispatch(unpairDevice());
  // The app does not wait for this call.
  await deletePairing.mock.calls[0].result;
  await page.reload();

  assert.equal(await page.getByText('Телефонов пока нет').isVisible(), true);
});

test("the page shows the pairing time in the browser's zone", async t => {
  const {page, database, pairApp} = await startFixture(t);
  await pairApp();
  await database.executeQuery("UPDATE pairings SET paired_at = '2027-01-07T20:30:00Z'");

  await page.reload();

  assert.match(await page.locator('time').first().textContent(), /^8 января 2027.*0?3:30$/);
});

test('the page replaces the code with an expiry notice after five minutes', async t => {
  const {page, submitSignIn} = await startFixture(t);
  await page.clock.install();
  await submitSignIn();

  await page.clock.fastForward('05:00');

  assert.equal(await page.getByText('Срок действия кода истёк').isVisible(), true);
  assert.equal(await page.getByRole('img', {name: 'QR-код для подключения'}).isVisible(), false);
});

test('the page loads all its assets from the voice module', async t => {
  const {page, submitSignIn} = await startFixture(t);
  const failures = [];
  page.on('console', message => failures.push(message.text()));
  page.on('pageerror', error => failures.push(error.message));
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await submitSignIn();
  await page.evaluate('document.fonts.ready');

  assert.deepEqual(failures, []);
  assert.deepEqual([...origins], ['http://127.0.0.1:15480']);
});
