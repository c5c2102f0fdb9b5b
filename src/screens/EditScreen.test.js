import {screen} from '@testing-library/react-native';
import {PHRASE, renderPairedApp} from '../../test/support/renderApp';
import {getButton, pressButton, typeText} from '../../test/support/userActions';

async function renderEdit(phrase = PHRASE) {
  const app = await renderPairedApp();
  await app.sendPhrase('Напиши Анне Смирновой привет');
  await app.dictatePhrase(phrase);
  await pressButton('Изменить');
  return app;
}

test.each([
  ['Введите текст сообщения', PHRASE, '  '],
  ['Слишком длинно: уберите 2 символа', PHRASE, 'я'.repeat(1002)],
  ['Выберите получателя', 'Скажи Глебу Жукову, что я занят', 'привет'],
])('disables Save and Send with the reason «%s»', async (expectedReason, phrase, body) => {
  await renderEdit(phrase);

  await typeText('Сообщение', body);

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(getButton('Сохранить')).toBeDisabled();
  expect(getButton('Отправить')).toBeDisabled();
});

test('keeps and counts pasted text past the limit', async () => {
  await renderEdit();

  await typeText('Сообщение', 'я'.repeat(1500));

  expect(screen.getByText('1500 / 1000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Сообщение')).not.toHaveProp('maxLength');
});

test('Back returns to the paused draft', async () => {
  await renderEdit();

  await pressButton('Назад');

  expect(screen.getByText('Отправка на паузе')).toBeOnTheScreen();
});

test('Back asks before it discards typed text', async () => {
  await renderEdit();
  await typeText('Сообщение', 'другой текст');

  await pressButton('Назад');
  await pressButton('Не сохранять');

  expect(screen.getByText('встреча в три')).toBeOnTheScreen();
});

test('lists recent recipients before any typing', async () => {
  await renderEdit();

  await pressButton(/Изменить получателя/);

  expect(screen.getByText('Недавние')).toBeOnTheScreen();
  expect(getButton(/,/)).toHaveAccessibleName(/Анна Олеговна Смирнова/);
});

test.each(['кузнецов дми', ' ДИМА ', 'архитектор', 'разраб кузн'])(
  'sends to the colleague found by "%s"',
  async query => {
    const {portal} = await renderEdit();
    await pressButton(/Изменить получателя/);

    await typeText('Поиск коллеги', query);
    await pressButton(/Дмитрий Львович Кузнецов/);
    await pressButton('Отправить');

    expect(portal.messages[1]).toMatchObject({recipientId: '5', body: 'встреча в три'});
  },
);
