import {getConsonantKey, getLookupKeys, getStem} from './stemming';

test.each([
  ['петрову', 'петров'],
  ['петровой', 'петров'],
  ['толстому', 'толст'],
  ['достоевскую', 'достоевск'],
  ['иван', 'иван'],
  ['ким', 'ким'],
])('the stem of %s is %s', (text, expected) => {
  expect(getStem(text)).toBe(expected);
});

test.each(['павел', 'павлу'])('the consonant key of %s has no vowels', text => {
  expect(getConsonantKey(text)).toBe('пвл');
});

test('a word that may end in a case ending has a lookup key with and without it', () => {
  expect(getLookupKeys('максим')).toEqual(['мксм', 'мкс']);
});
