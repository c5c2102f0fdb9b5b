import {convertToCyrillic, getLooseSpelling} from './transliteration';

test.each([
  ['petrov', 'петров'],
  ['alexander', 'александр'],
  ['sergei', 'сергей'],
  ['dmitry', 'дмитрий'],
  ['iurii', 'юрий'],
  ['julia', 'юлия'],
  ['mihail', 'михаил'],
  ['victor', 'виктор'],
  ['fyodor', 'федор'],
  ['yelena', 'елена'],
  ['vasiliev', 'васильев'],
  ['nikolayev', 'николаев'],
  ['zaitsev', 'зайцев'],
  ['scherbakov', 'щербаков'],
  ['dostoevsky', 'достоевский'],
  ['ilyin', 'ильин'],
  ['müller', 'муллер'],
])('transliterates %s as %s', (text, expected) => {
  expect(convertToCyrillic(text)).toBe(expected);
});

test.each([
  ['olga', 'ольга'],
  ['tatiana', 'татьяна'],
  ['eduard', 'эдуард'],
])('restores the dictionary spelling of %s', (text, expected) => {
  expect(convertToCyrillic(text)).toBe(expected);
});

test('replaces Latin homoglyphs inside a Cyrillic word', () => {
  expect(convertToCyrillic('\u0063мирн\u006fв')).toBe('смирнов');
});

test.each(['васильев', 'василиев'])('the loose spelling of %s is василев', text => {
  expect(getLooseSpelling(text)).toBe('василев');
});
