import {parseWithDirectory} from './__fixtures__/directory';

const getBody = transcript => parseWithDirectory(transcript, ['Анна Орлова']).body;

test.each([', что ', ' что ', ' Что, ', ': ', ' — ', '. '])(
  'removes the separator "%s"',
  separator => {
    expect(getBody(`Скажи Анне${separator}встреча в три`)).toBe('встреча в три');
  },
);

test('removes only one «что»', () => {
  expect(getBody('Скажи Анне, что что-то сломалось')).toBe('что-то сломалось');
});

test.each([
  'что-то сломалось',
  'что то сломалось',
  'чтобы зашла',
  'что ты думаешь?',
  'что с договором',
  'клиент сказал, что согласен',
  'Счёт №5 на 1 000,50 ₽ — до 15:30!',
  '-5 на улице',
  '«Ромашка» оплатила',
  '«Что делать» прочитал',
  ':)',
  '👍',
])('keeps the body «%s» whole', body => {
  expect(getBody(`Скажи Анне, ${body}`)).toBe(body);
});

test.each(['Спроси у Анны', 'Свяжись с Анной и спроси'])(
  'keeps «что» after the question «%s»',
  phrase => {
    expect(getBody(`${phrase}, что ответил клиент`)).toBe('что ответил клиент');
  },
);

test.each(['Скажи Анне', 'Скажи Анне. ', 'Скажи Анне, что'])(
  '«%s» has an empty body',
  transcript => {
    expect(getBody(transcript)).toBe('');
  },
);
