import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {client as createXmppClient, xml} from '@xmpp/client';

/** The settings of the ejabberd that dev/ejabberd/control starts. */
export const CHAT_SETTINGS = parseEnv(
  readFileSync(new URL('../../../dev/ejabberd/settings.env', import.meta.url), 'utf8'),
);
const {EJABBERD_API_URL, EJABBERD_DOMAIN, TEST_ADMIN_USER, TEST_ADMIN_PASSWORD} = CHAT_SETTINGS;

const XMPP_TIMEOUT_MS = 30_000;

export async function runAdminCommand(command, {login}, parameters) {
  const response = await fetch(`${EJABBERD_API_URL}/${command}`, {
    method: 'POST',
    headers: {Authorization: `Basic ${btoa(`${TEST_ADMIN_USER}:${TEST_ADMIN_PASSWORD}`)}`},
    body: JSON.stringify({user: login, host: EJABBERD_DOMAIN, ...parameters}),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${command} failed with status ${response.status}: ${text}`);
  }
}

/** Registers an account for one test. Keys of `vcard` are paths such as 'N.GIVEN' or 'TITLE'. */
export async function registerAccount(testContext, login, vcard = {}) {
  const account = {login, password: randomBytes(12).toString('hex')};
  await runAdminCommand('register', account, {password: account.password});
  for (const [path, content] of Object.entries(vcard)) {
    const [name, subname] = path.split('.');
    await runAdminCommand(subname ? 'set_vcard2' : 'set_vcard', account, {name, subname, content});
  }
  testContext.after(() => runAdminCommand('unregister', account));
  return account;
}

/** Runs `sendMessages` while the account's XMPP client is online, and returns what it received. */
export async function collectMessages({login, password}, sendMessages) {
  const client = createXmppClient({
    service: CHAT_SETTINGS.TEST_XMPP_URL,
    domain: EJABBERD_DOMAIN,
    username: login,
    password,
    timeout: XMPP_TIMEOUT_MS,
  });
  const messages = [];
  client.on('stanza', stanza => {
    if (stanza.is('message')) {
      messages.push({from: stanza.attrs.from, body: stanza.getChildText('body')});
    }
  });
  // A stream is ordered, so the reply to a query follows every message routed before it.
  const flushStream = () => client.iqCaller.get(xml('query', {xmlns: 'jabber:iq:roster'}));

  try {
    await client.start();
    await client.send(xml('presence'));
    await flushStream();
    await sendMessages?.();
    await flushStream();
    return messages;
  } finally {
    await client.stop();
  }
}
