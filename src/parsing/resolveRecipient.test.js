import {
  createColleague,
  createInactiveColleague,
  parseWithDirectory,
} from './__fixtures__/directory';

test.each([
  ['a prefix', 'Скажи Петру', 'Иван Петров'],
  ['a surname of the other gender', 'Скажи Петровой', 'Иван Петров'],
  ["a man's dative that spells her accusative", 'Скажи Александру Орлову', 'Александра Орлова'],
  [
    "a man's accusative that spells her nominative",
    'Спроси Александра Орлова',
    'Александра Орлова',
  ],
  ['a diminutive with the other gender', 'Скажи Саше Орлову', 'Александра Орлова'],
  ['words in different cases', 'Скажи Иван Петрову', 'Иван Петров'],
  ['the owner of a message', 'Отправь сообщение Ивана Петрова', 'Иван Петров'],
  ['half of a double surname', 'Скажи Анне Водкиной', 'Анна Петрова-Водкина'],
  ['a patronymic alone', 'Скажи Ильичу', 'Иван Петров Ильич'],
  ['a patronymic that the directory lacks', 'Скажи Ивану Ильичу', 'Иван Петров'],
])('a single match on %s is unconfirmed', (_, phrase, colleague) => {
  const result = parseWithDirectory(`${phrase} привет`, [colleague]);

  expect(result).toMatchObject({outcome: 'unconfirmed', ids: [colleague], body: 'привет'});
});

test('namesakes are ambiguous and rank equally', () => {
  const directory = ['1', '2'].map(id => ({...createColleague('Сергей Иванов'), id}));

  expect(parseWithDirectory('скажи Сергею Иванову ок', directory)).toMatchObject({
    outcome: 'ambiguous',
    ids: ['1', '2'],
    candidateRanks: [0, 0],
  });
});

test('an exact match is not picked over weaker ones, only listed first', () => {
  const directory = ['Олег Петровский', 'Анна Петрова', 'Иван Петров'];

  expect(parseWithDirectory('Скажи Петрову привет', directory)).toMatchObject({
    outcome: 'ambiguous',
    ids: ['Иван Петров', 'Анна Петрова', 'Олег Петровский'],
    candidateRanks: [0, 4, 5],
  });
});

test('the spoken spelling ranks above its variant', () => {
  const result = parseWithDirectory('Скажи Наталье привет', ['Наталия Зуева', 'Наталья Орлова']);

  expect(result.ids).toEqual(['Наталья Орлова', 'Наталия Зуева']);
});

test('a colleague with two matching words is listed once', () => {
  expect(parseWithDirectory('Скажи Ивану привет', ['Иван Иванов']).ids).toEqual(['Иван Иванов']);
});

test('a doubtful surname in the body puts its owner first', () => {
  const result = parseWithDirectory('Скажи Анне Орлова привет', ['Анна Зуева', 'Анна Орлова']);

  expect(result.ids).toEqual(['Анна Орлова', 'Анна Зуева']);
});

test('an inactive namesake causes no ambiguity', () => {
  const directory = [createInactiveColleague('Иван Петров'), 'Иван Петров'];

  expect(parseWithDirectory('Скажи Ивану Петрову привет', directory).outcome).toBe('matched');
});

test("an inactive colleague's name does not fall to a weaker match", () => {
  const directory = [createInactiveColleague('Иван Петров'), 'Иван Петровский'];

  expect(parseWithDirectory('Скажи Ивану Петрову привет', directory).outcome).toBe('notFound');
});
