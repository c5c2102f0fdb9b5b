import {parseWithDirectory} from './__fixtures__/directory';

const parsePhrase = transcript => parseWithDirectory(transcript, ['Иван Петров']);

test.each([
  'Скажи Ивану',
  'Скажи-ка Ивану',
  'Напишите Ивану',
  'Передай, пожалуйста, Ивану',
  'Пожалуйста, сообщите Ивану',
  'Отправь сообщение Ивану',
  'Отправь Ивану сообщение',
  'Напиши Ивану сообщение:',
  'Спроси Ивана',
  'Уточни у Ивана',
  'Попроси Ивана',
  'Предупредите Ивана',
  'Свяжись с Иваном',
  'Свяжись с Иваном и скажи, что',
  'Сообщение для Ивана',
  'Для Ивана:',
  'Передай Ивану, пожалуйста, что',
  'Ну, слушай, можешь написать Ивану',
  'Не мог бы ты сказать Ивану',
  'Ивану передай',
  'Ивану, пожалуйста, передай, что',
  'Ивана предупреди, что',
  'У Ивана спроси',
])('«%s» is a command', phrase => {
  expect(parsePhrase(`${phrase} всё готово`)).toMatchObject({
    outcome: 'matched',
    body: 'всё готово',
    hasCommand: true,
  });
});

test.each([
  ['Ивану всё готово', 'всё готово'],
  ['Ивану, передай ключи', 'передай ключи'],
  ['Иван Петров передай ключи', 'передай ключи'],
  ['Ивану напиши как освободишься', 'напиши как освободишься'],
  ['Ивану уточни сроки', 'уточни сроки'],
])('«%s» has no command', (transcript, body) => {
  expect(parsePhrase(transcript)).toMatchObject({outcome: 'matched', body, hasCommand: false});
});

test.each([
  ['Скажи Ивану пожалуйста перезвони', 'пожалуйста перезвони'],
  ['Напиши Ивану, скажи, что думаешь', 'скажи, что думаешь'],
  ['Напиши Ивану сообщение не дошло', 'сообщение не дошло'],
])('command words in the body of «%s» stay', (transcript, body) => {
  expect(parsePhrase(transcript).body).toBe(body);
});

test.each(['Не пиши Ивану', 'Скажи не Ивану, а Олегу'])(
  '«%s» is negated and not found',
  transcript => {
    expect(parsePhrase(transcript).outcome).toBe('notFound');
  },
);

test.each(['У Ивана Петрова день рождения', 'Ивана Петрова не будет'])(
  '«%s» is about a colleague and unconfirmed',
  transcript => {
    expect(parsePhrase(transcript).outcome).toBe('unconfirmed');
  },
);
