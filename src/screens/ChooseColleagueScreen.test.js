import {screen} from '@testing-library/react-native';
import {createTestPortals} from '../../test/support/createTestPortals';
import {renderPairedApp} from '../../test/support/renderApp';
import {getButton, pressButton, typeText} from '../../test/support/userActions';

const AMBIGUOUS_PHRASE = 'Скажи Сергею Иванову, что машина приехала';

test('ignores a tap in the first 300 ms', async () => {
  const {dictatePhrase} = await renderPairedApp();
  await dictatePhrase(AMBIGUOUS_PHRASE);

  await pressButton(/Сергей Олегович/);

  expect(screen.getByText('Кому отправить?')).toBeOnTheScreen();
});

test('Cancel discards the draft', async () => {
  const {dictatePhrase} = await renderPairedApp();
  await dictatePhrase(AMBIGUOUS_PHRASE);

  await pressButton('Отмена');

  expect(screen.getByText('Скажите, например')).toBeOnTheScreen();
});

test('marks only the namesake who was messaged recently', async () => {
  const {sendPhrase, dictatePhrase} = await renderPairedApp();
  await sendPhrase('Скажи Сергею Олеговичу, что сборка готова');

  await dictatePhrase(AMBIGUOUS_PHRASE);

  expect(getButton(/Сергей Олегович/)).toHaveTextContent(/Писали сегодня/);
  expect(getButton(/Сергей Павлович/)).not.toHaveTextContent(/Писали/);
});

test('filters a long list', async () => {
  const portals = createTestPortals();
  const [, , namesake] = portals.portal.colleagues;
  portals.portal.colleagues = ['Склад', 'Охрана', 'Приёмная', null, 'Цех'].map(
    (department, index) => ({...namesake, id: `${index}`, department}),
  );
  const {dictatePhrase} = await renderPairedApp({portals});
  await dictatePhrase(AMBIGUOUS_PHRASE);

  await typeText('Поиск коллеги', ' ПРИЕМ');

  expect(getButton(/Сергей/)).toHaveTextContent(/Приёмная/);
});
