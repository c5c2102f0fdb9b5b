import assert from 'node:assert/strict';
import {test} from 'node:test';
import {matchesSentBody, neutralizeMarkup} from './chatText.js';

for (const [description, text, expectedText] of [
  ['replaces BB codes', '[USER=all]все[/user] [DISK=5]', '(USER=all)все(/user) (DISK=5)'],
  ['breaks a quote marker on every line', '>>раз\n>>два', '> >раз\n> >два'],
  ['replaces a quote delimiter', '-'.repeat(54), '–'.repeat(54)],
  ['keeps other text', 'a >> b, <b>&amp; "да" --- 100%', 'a >> b, <b>&amp; "да" --- 100%'],
]) {
  test(`neutralizeMarkup ${description}`, () => {
    assert.equal(neutralizeMarkup(text), expectedText);
  });
}

for (const [chatText, body, isMatch] of [
  ['см. [URL]https://example.ru[/URL]', 'см. https://example.ru', true],
  ['раз\nдва', 'раз\r\nдва', true],
  ['встреча в три', 'встреча в два', false],
  ['встреча в три часа', 'встреча в три', false],
]) {
  test(`matchesSentBody is ${isMatch} for ${JSON.stringify([chatText, body])}`, () => {
    assert.equal(matchesSentBody(chatText, body), isMatch);
  });
}
