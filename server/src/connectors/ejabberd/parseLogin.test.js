import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseLogin} from './parseLogin.js';

for (const [login, expectedUserName] of [
  ['i.petrov', 'i.petrov'],
  [' I.Petrov\u00A0', 'i.petrov'],
  ['I.Petrov@Chat.Example.RU', 'i.petrov'],
  ['i.petrov@chat.example.ru/phone', 'i.petrov'],
  ['Андреи\u0306', 'андрей'],
]) {
  test(`reads ${JSON.stringify(login)}`, () => {
    assert.equal(parseLogin(login, 'chat.example.ru'), expectedUserName);
  });
}

for (const [login, reason] of [
  ['', 'malformed_credential'],
  ['Иван Петров', 'malformed_credential'],
  ['i.pet\u00ADrov', 'malformed_credential'],
  ['i.petrov@chat.example.ru@chat.example.ru', 'malformed_credential'],
  ['i.petrov@mail.example.ru', 'host_mismatch'],
]) {
  test(`rejects ${JSON.stringify(login)} as ${reason}`, () => {
    assert.throws(() => parseLogin(login, 'chat.example.ru'), {reason});
  });
}
