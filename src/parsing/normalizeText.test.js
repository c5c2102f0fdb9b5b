import {extractWords, normalizeText} from './normalizeText';

test.each([
  ['lowers the case', 'ИВАН', 'иван'],
  ['writes ё as е', 'Пётр Ёлкин', 'петр елкин'],
  ['composes й and ё from combining marks', 'Андреи\u0306 Пе\u0308тр', 'андрей петр'],
  ['collapses and trims whitespace', ' Иван \u00a0\tПетров\n', 'иван петров'],
])('normalizeText %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('extractWords splits at hyphens and punctuation', () => {
  expect(extractWords('IT-отдел, склад №2')).toEqual(['it', 'отдел', 'склад', '2']);
});
