import {createInactiveColleague, createTestIndex} from './__fixtures__/directory';
import {searchColleagues} from './searchColleagues';

const DIRECTORY = [
  {firstName: 'Анна', lastName: 'Орлова', department: 'Бухгалтерия', position: 'Главный кассир'},
  {firstName: 'Анна', lastName: 'Ёлкина-Зуева', department: 'IT-отдел'},
  'Александр Петров',
  'Olga Melnikova',
  'Zhanna Kim',
  createInactiveColleague('Анна Петрова'),
];

function searchIds(query, directory, maxCount = 10) {
  return searchColleagues(query, createTestIndex(directory), maxCount).map(({id}) => id);
}

test.each([
  ['prefixes in any order', 'орл ан', ['Анна Орлова']],
  ['any letter case, spaces and е for ё', '  ЕЛК ', ['Анна Ёлкина-Зуева']],
  ['the second half of a double surname', 'зуе', ['Анна Ёлкина-Зуева']],
  ['a diminutive', 'Саша Пет', ['Александр Петров']],
  ['a half-typed diminutive', 'саш', ['Александр Петров']],
  ['a department and a name', 'бухг анна', ['Анна Орлова']],
  ['two words of a position', 'касс глав', ['Анна Орлова']],
  ['a department in Latin letters', 'it', ['Анна Ёлкина-Зуева']],
  ['a Latin name by Latin letters', 'zh', ['Zhanna Kim']],
  ['a Latin name by Cyrillic letters', 'ольга мельн', ['Olga Melnikova']],
  ['a Cyrillic name by Latin letters', 'orlo', ['Анна Орлова']],
  ['active colleagues only', 'петров', ['Александр Петров']],
])('finds %s', (_, query, expectedIds) => {
  expect(searchIds(query, DIRECTORY)).toEqual(expectedIds);
});

test.each(['', '  ', '?', 'рлова', 'анна петров'])('finds nobody for "%s"', query => {
  expect(searchIds(query, DIRECTORY)).toEqual([]);
});

test('ranks a whole word, a prefix, a patronymic and a department in that order', () => {
  const directory = [
    {firstName: 'Анна', lastName: 'Ким', department: 'Иваново'},
    'Олег Зуев Иванович',
    'Мария Иванова',
    'Иван Петров',
  ];

  expect(searchIds('иван', directory)).toEqual([
    'Иван Петров',
    'Мария Иванова',
    'Олег Зуев Иванович',
    'Анна Ким',
  ]);
});

test('each word of the query takes a different word of the name', () => {
  expect(searchIds('иван иван', ['Иван Петров', 'Иван Иванов'])).toEqual(['Иван Иванов']);
});

test('returns the first maxCount matches in alphabetical order', () => {
  expect(searchIds('з', ['Олег Зыков', 'Олег Зуев', 'Олег Зайцев'], 2)).toEqual([
    'Олег Зайцев',
    'Олег Зуев',
  ]);
});
