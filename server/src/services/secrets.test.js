import assert from 'node:assert/strict';
import {test} from 'node:test';
import {decryptSecret, deriveKey, encryptSecret} from './secrets.js';

const key = deriveKey(Buffer.alloc(32, 1), 'portal credentials');
const encryptedSecret = Buffer.from(
  'alj/tNWXzLJJAEFvFMN6FXktZ2STT5caFRoUcIx3BHr296UsNU+aeg==',
  'base64',
);

test('decrypts a secret in the stored format of release 1.0', () => {
  assert.equal(decryptSecret(key, {userId: '7', encryptedSecret}), 'пример');
});

test('does not decrypt a secret for another userId', () => {
  assert.throws(() => decryptSecret(key, {userId: '8', encryptedSecret}), /unable to authenticate/);
});

test('encrypts the same secret differently each time', () => {
  const credential = {userId: '7', secret: 'пример'};

  assert.notDeepEqual(encryptSecret(key, credential), encryptSecret(key, credential));
});
