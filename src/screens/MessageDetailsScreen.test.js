import {screen} from '@testing-library/react-native';
import {PHRASE, renderPairedApp} from '../../test/support/renderApp';
import {getButton, pressButton} from '../../test/support/userActions';

beforeEach(async () => {
  const {dictatePhrase} = await renderPairedApp();
  await dictatePhrase(PHRASE);
  await pressButton('Отменить');
  await pressButton('Лента');
  await pressButton(/^Иван Петров/);
});

test('shows what was heard', () => {
  expect(screen.getByText('«Скажи Ивану Петрову, что встреча в три»')).toBeOnTheScreen();
});

test.each([
  ['Изменить и отправить', 'встреча в три'],
  ['Написать ещё', ''],
])('«%s» opens Edit for the same colleague', async (buttonName, expectedBody) => {
  await pressButton(buttonName);

  expect(getButton(/^Кому: Иван Сергеевич Петров/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Сообщение')).toHaveDisplayValue(expectedBody);
});

test('Delete can be undone', async () => {
  await pressButton('Удалить');
  expect(screen.getByText('Сообщений пока нет')).toBeOnTheScreen();

  await pressButton('Вернуть');

  expect(screen.getByText('встреча в три')).toBeOnTheScreen();
});
