import {parseWithDirectory} from './__fixtures__/directory';

test.each([
  ['Скажи Ивану Сидорову, что встреча в три', 'встреча в три'],
  ['Скажи Олегу Юрьевичу Зуеву Орлов опоздает', 'Орлов опоздает'],
  ['Скажи Ивану Кравцу привет', 'привет'],
  ['скажи ильгизу сидорову привет', 'привет'],
  ['Олегу Сидорову передай, что всё готово', 'всё готово'],
  ['Скажи, что встреча в три', 'встреча в три'],
])('removes the command and the unknown name from «%s»', (transcript, body) => {
  expect(parseWithDirectory(transcript, ['Иван Петров'])).toMatchObject({
    outcome: 'notFound',
    body,
  });
});

test.each([
  ['Скажи Ивану Газпром оплатил', 'Газпром оплатил'],
  ['скажи я опоздаю', 'я опоздаю'],
  ['скажи у нас всё готово', 'у нас всё готово'],
  ['скажи смету согласовали', 'смету согласовали'],
  ['ну вот и всё', 'ну вот и всё'],
  ['Что случилось вчера', 'Что случилось вчера'],
  ['Сообщение не дошло', 'Сообщение не дошло'],
])('keeps the words of «%s» that may be message text', (transcript, body) => {
  expect(parseWithDirectory(transcript, ['Иван Петров'])).toMatchObject({
    outcome: 'notFound',
    body,
  });
});
