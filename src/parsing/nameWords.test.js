import {parseWithDirectory} from './__fixtures__/directory';

test.each([
  ['capitals', 'ИВАН', 'ПЕТРОВ', 'Ивану Петрову'],
  ['stray spaces', ' Иван\u00a0', 'Петров  ', 'Ивану Петрову'],
  ['swapped fields', 'Ильина', 'Мария', 'Маше Ильиной'],
  ['swapped fields and a double surname', 'Сафина-Орлова', 'Ольга', 'Ольге Сафиной-Орловой'],
  ['a surname suffix in the first name field', 'Каримова', 'Зарема', 'Зареме Каримовой'],
  ['an empty first name', '', 'Петров', 'Петрову'],
  ['a null last name', 'Иван', null, 'Ивану'],
  ['the whole name in one field', 'Петров Иван Сергеевич', '', 'Ивану Сергеевичу'],
  ['a patronymic in the first name field', 'Модест Ильич', 'Петров', 'Модесту Петрову'],
  ['an initial', 'Иван С.', 'Петров', 'Ивану Петрову'],
  ['a maiden name, not spoken', 'Анна', 'Иванова (Орлова)', 'Анне Ивановой'],
  ['a maiden name, spoken', 'Анна', 'Иванова (Орлова)', 'Анне Орловой'],
  ['spaces around a hyphen', 'Анна', 'Ильина - Орлова', 'Анне Ильиной-Орловой'],
  ['Latin letters', 'Ivan', 'Petrov', 'Ивану Петрову'],
  ['Latin letters and a diminutive', 'Olga', 'Vasilyeva', 'Оле Васильевой'],
])('matches a directory record with %s', (_, firstName, lastName, spokenName) => {
  const result = parseWithDirectory(`Скажи ${spokenName} привет`, [{firstName, lastName}]);

  expect(result).toMatchObject({outcome: 'matched', body: 'привет'});
});

test('an inexact transliteration is unconfirmed', () => {
  expect(parseWithDirectory('Скажи Ивану Мельникову привет', ['Ivan Melnikov']).outcome).toBe(
    'unconfirmed',
  );
});
