import {parseWithDirectory} from './__fixtures__/directory';

test.each([
  'Скажи Ивану и Анне, что встреча в три',
  'скажи ивану петрову и анне встреча в три',
  'Скажи Ивану, Анне и Олегу привет',
  'Скажи Ивану, Анне, что встреча в три',
  'Скажи Ивану, нет, Олегу привет',
  'Скажи Ивану нет скажи Олегу привет',
  'Скажи Ивану э Сидорову привет',
])('a second or corrected recipient is unconfirmed: «%s»', transcript => {
  expect(parseWithDirectory(transcript, ['Иван Петров']).outcome).toBe('unconfirmed');
});

test.each([
  'Скажи Ивану Петрову Анна и Олег опоздают',
  'Скажи Ивану, что Анне и Олегу нужен отчёт',
  'Скажи Ивану нет не надо',
])('names and conjunctions of the body add no recipient: «%s»', transcript => {
  expect(parseWithDirectory(transcript, ['Иван Петров']).outcome).toBe('matched');
});

test.each([
  ['Надежда умирает последней', 'Надежда Орлова'],
  ['Света нет в офисе', 'Светлана Орлова'],
  ['Мороз на улице', 'Анна Мороз'],
  ['Поле не заполнено', 'Полина Орлова'],
  ['Скажи жене, что задержусь', 'Евгений Орлов'],
  ['Скажи Лене привет', 'Леонид Орлов'],
  ['Скажи Лёне привет', 'Елена Орлова'],
])('«%s» may not mean %s and is unconfirmed', (transcript, colleague) => {
  expect(parseWithDirectory(transcript, [colleague]).outcome).toBe('unconfirmed');
});

test.each([
  ['Надежда, зайдите ко мне', 'Надежда Орлова'],
  ['Надежде всё готово', 'Надежда Орлова'],
  ['Ткаченко всё готово', 'Анна Ткаченко'],
  ['Нелли всё готово', 'Нелли Орлова'],
])('«%s» addresses %s without a command', (transcript, colleague) => {
  expect(parseWithDirectory(transcript, [colleague]).outcome).toBe('matched');
});
