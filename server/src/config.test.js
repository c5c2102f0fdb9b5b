import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseConfig} from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/vestochka',
  PUBLIC_URL: 'https://portal.example.ru/voice',
  ENCRYPTION_KEY: '0f'.repeat(32),
  CONNECTOR: 'bitrix24',
  BITRIX24_URL: 'https://portal.example.ru',
};

for (const [name, value, expectedValue] of [
  ['PUBLIC_URL', ' HTTPS://Portal.Example.RU/voice/\r', 'https://portal.example.ru/voice'],
  ['PUBLIC_URL', 'https://портал.рф:8443/voice', 'https://xn--80awhdgm.xn--p1ai:8443/voice'],
  ['PUBLIC_URL', 'http://localhost:8480/', 'http://localhost:8480'],
  ['CONNECTOR', ' Bitrix24 ', 'bitrix24'],
  ['PORT', '', 8480],
  ['PORT', '9000', 9000],
  ['LOG_LEVEL', 'WARN', 'warn'],
]) {
  test(`reads ${name}=${JSON.stringify(value)}`, () => {
    assert.equal(parseConfig({...ENVIRONMENT, [name]: value})[name], expectedValue);
  });
}

for (const [name, value, expectedError] of [
  ['DATABASE_URL', ' ', 'is not set'],
  ['DATABASE_URL', 'mysql://localhost/vestochka', 'must start with postgres://'],
  ['PUBLIC_URL', 'portal.example.ru/voice', 'must be a URL that starts with https://'],
  [
    'PUBLIC_URL',
    'http://portal.example.ru',
    'must use https:// unless its host is a loopback address',
  ],
  [
    'PUBLIC_URL',
    'https://portal.example.ru/?page=voice',
    'must have no credentials, query or fragment',
  ],
  [
    'PUBLIC_URL',
    'https://portal.example.ru/голос',
    'must have only Latin letters, digits and . _ - / in its path',
  ],
  ['ENCRYPTION_KEY', 'abc', 'must be 64 hexadecimal digits, as from `openssl rand -hex 32`'],
  ['CONNECTOR', 'slack', 'must be bitrix24 or ejabberd'],
  ['PORT', 'eighty', 'must be an integer from 0 to 65535'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  [
    'BITRIX24_URL',
    'https://portal.example.ru/rest/1/abc/',
    'must be the address of the portal, without /rest/ or a webhook',
  ],
]) {
  test(`rejects ${name}=${JSON.stringify(value)}`, () => {
    assert.throws(() => parseConfig({...ENVIRONMENT, [name]: value}), {
      message: `Invalid settings:\n  ${name} ${expectedError}`,
    });
  });
}

test('requires the settings of the chosen connector', () => {
  assert.throws(
    () => parseConfig({...ENVIRONMENT, CONNECTOR: 'ejabberd', EJABBERD_API_USER: 'voice'}),
    {
      message: `Invalid settings:
  EJABBERD_API_URL is not set
  EJABBERD_DOMAIN is not set
  EJABBERD_API_USER must be a chat address such as voice@example.ru
  EJABBERD_API_PASSWORD is not set`,
    },
  );
});
