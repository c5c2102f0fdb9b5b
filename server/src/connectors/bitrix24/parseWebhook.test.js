import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseWebhook} from './parseWebhook.js';

const PORTAL_URL = 'https://portal.example.ru';

for (const [text, portalUrl = PORTAL_URL] of [
  ['https://portal.example.ru/rest/12/abc123/'],
  ['https://portal.example.ru/rest/12/abc123'],
  ['https://portal.example.ru/rest/12/abc123/profile.json'],
  ['https://portal.example.ru/rest/12/abc123/user.get.json?ID=7'],
  ['https://portal.example.ru/rest/api/12/abc123/tasks.task.get'],
  [' \u00A0https://portal.example.ru/rest/12/abc123/\r\n'],
  ['HTTPS://Portal.Example.RU/REST/12/abc123/'],
  ['http://portal.example.ru:80/rest/12/abc123/'],
  ['portal.example.ru/rest/12/abc123/'],
  ['Вебхук: «https://portal.example.ru/rest/12/abc123/»'],
  ['https://портал.рф/rest/12/abc123/', 'https://xn--80awhdgm.xn--p1ai'],
  ['https://example.ru/b24/rest/12/abc123/', 'https://example.ru/b24'],
]) {
  test(`reads ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseWebhook(text, portalUrl), {userId: '12', secret: 'abc123'});
  });
}

for (const [text, reason] of [
  ['', 'malformed_credential'],
  ['abc123', 'malformed_credential'],
  ['https://portal.example.ru/rest/12/', 'malformed_credential'],
  ['https://portal.example.ru/rest/12/../admin/', 'malformed_credential'],
  ['https://other.example.ru/rest/12/abc123/', 'host_mismatch'],
  ['https://portal.example.ru@other.example.ru/rest/12/abc123/', 'host_mismatch'],
]) {
  test(`rejects ${JSON.stringify(text)} as ${reason}`, () => {
    assert.throws(() => parseWebhook(text, PORTAL_URL), {reason});
  });
}
