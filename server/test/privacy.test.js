import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createMessage, createPairedClient} from './support/apiClient.js';
import {startFixture} from './support/bitrix24Fixture.js';

const MESSAGE_TEXT = 'квартальная премия';

/** Signs in, pairs and sends with and without failures. Returns the log and the values to hide. */
async function exerciseServer({startProcess, createForm, standIn}) {
  const server = await startProcess();
  const form = createForm();
  const page = await server.createSession(form);
  const {code} = await page.readQrPayload();
  const phone = await createPairedClient(server.url, code);

  await phone.sendMessage(createMessage({body: MESSAGE_TEXT}));
  standIn.interceptNextCall('im.message.add', ({request}) => `${request.url} ${MESSAGE_TEXT}`);
  await phone.sendMessage(createMessage({body: MESSAGE_TEXT}));
  await phone.sendMessage(createMessage({localId: MESSAGE_TEXT}));
  await phone.sendRequest('POST', '/api/v1/messages', {text: MESSAGE_TEXT});
  await page.openPage(`/${form.webhook}`);
  await standIn.close();
  await phone.sendMessage(createMessage({body: MESSAGE_TEXT}));

  const {output} = await server.close();
  const webhookSecret = form.webhook.split('/').at(-2);
  const privateValues = [MESSAGE_TEXT, webhookSecret, code, phone.token, ...page.cookies.values()];
  return {log: output, privateValues};
}

test('logs no message text and no secret', async t => {
  const {log, privateValues} = await exerciseServer(await startFixture(t));

  assert.match(log, /"route":"\/voice\/api\/v1\/messages","statusCode":409/);
  assert.deepEqual(
    privateValues.filter(value => log.includes(value)),
    [],
  );
});

test('stores no message text and no readable secret', async t => {
  const fixture = await startFixture(t);
  const {privateValues} = await exerciseServer(fixture);

  const [{dump}] = await fixture.database.executeQuery(
    "SELECT schema_to_xml('public', true, false, '') AS dump FROM set_config('xmlbinary', 'hex', true)",
  );
  const isStored = value =>
    dump.includes(value) || dump.includes(Buffer.from(value).toString('hex').toUpperCase());

  assert.match(dump, /<encrypted_secret>[0-9A-F]+</);
  assert.deepEqual(privateValues.filter(isStored), []);
});
