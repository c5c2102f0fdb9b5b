import {screen} from '@testing-library/react-native';
import {PHRASE, renderApp, renderPairedApp} from '../support/renderApp';
import {getButton, pressButton} from '../support/userActions';

test('1. First run', async () => {
  await renderApp();

  expect(getButton('Сканировать QR-код')).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Демо без портала'})).not.toBeChecked();

  await pressButton('Лента');

  expect(screen.getByText('Сообщений пока нет')).toBeOnTheScreen();
  expect(screen.getByText(/Удерживайте кнопку микрофона/)).toBeOnTheScreen();
});

test('8. Revoked pairing', async () => {
  const {sendPhrase, portal} = await renderPairedApp();
  portal.revokeTokens();

  await sendPhrase(PHRASE);

  expect(screen.getByText('Телефон отключён от портала')).toBeOnTheScreen();
  expect(getButton('Подключить заново')).toBeOnTheScreen();
});

test('9. Invalid QR', async () => {
  const {scanCode, requests} = await renderApp();
  await pressButton('Сканировать QR-код');

  await scanCode('https://example.ru/menu');

  expect(screen.getByText('Неверный код')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Подключение'})).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('12. Unpair', async () => {
  const {sendPhrase, services} = await renderPairedApp();
  await sendPhrase(PHRASE);

  await pressButton('Настройки');
  await pressButton('Отвязать телефон');
  await pressButton('Отвязать');

  expect(getButton('Сканировать QR-код')).toBeOnTheScreen();
  expect(services.tokenStorage.keychain).toEqual({});
  expect(services.keyValueStorage.entries).toEqual({});

  await pressButton('Лента');

  expect(screen.getByText('Сообщений пока нет')).toBeOnTheScreen();
});
