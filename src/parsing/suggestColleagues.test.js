import {createInactiveColleague, parseWithDirectory} from './__fixtures__/directory';

const DIRECTORY = ['Елена Зуева', 'Елена Смирнова', 'Олег Ковалёв', 'Марк Шмидт'];

test.each([
  ['a replaced vowel', 'Елене Смерновой', 'Елена Смирнова'],
  ['a replaced first letter', 'Елене Змирновой', 'Елена Смирнова'],
  ['an inserted letter', 'Смирнтовой', 'Елена Смирнова'],
  ['a missing letter', 'Шмиту', 'Марк Шмидт'],
  ['two vowels that sound alike', 'Каволёву', 'Олег Ковалёв'],
  ['a misheard first name', 'Алегу', 'Олег Ковалёв'],
  ['a position before the name', 'бухгалтеру Олегу', 'Олег Ковалёв'],
])('%s gives only a suggestion', (_, spokenName, colleague) => {
  const result = parseWithDirectory(`Скажи ${spokenName} привет`, DIRECTORY);

  expect(result).toMatchObject({outcome: 'notFound', ids: [colleague]});
});

test('a shared surname ranks above a shared first name', () => {
  expect(parseWithDirectory('Скажи Олегу Шмидту привет', DIRECTORY).ids).toEqual([
    'Марк Шмидт',
    'Олег Ковалёв',
  ]);
});

test('the spoken gender ranks first', () => {
  const result = parseWithDirectory('Скажи Смерновой привет', ['Олег Смирнов', 'Анна Смирнова']);

  expect(result.ids).toEqual(['Анна Смирнова', 'Олег Смирнов']);
});

test('gives at most three suggestions', () => {
  const directory = ['Иван', 'Олег', 'Марк', 'Глеб'].map(firstName => `${firstName} Смирнов`);

  expect(parseWithDirectory('Скажи Смернову привет', directory).ids).toHaveLength(3);
});

test('does not suggest an inactive colleague', () => {
  const directory = [createInactiveColleague('Олег Смирнов')];

  expect(parseWithDirectory('Скажи Олегу Смернову привет', directory).ids).toEqual([]);
});

test('suggests nobody for a name that resembles none', () => {
  expect(parseWithDirectory('Скажи Фёдору Тютчеву привет', DIRECTORY).ids).toEqual([]);
});
