import {screen} from '@testing-library/react-native';
import {renderDemoApp, renderPairedApp} from '../../test/support/renderApp';
import {getButton, pressButton, toggleSwitch} from '../../test/support/userActions';

async function renderSettings(renderFirstScreen = renderPairedApp) {
  const app = await renderFirstScreen();
  await pressButton('Настройки');
  return app;
}

test('shows the paired user and the portal', async () => {
  await renderSettings();

  expect(screen.getByText('Ольга Соколова')).toBeOnTheScreen();
  expect(screen.getByText('portal.example.ru')).toBeOnTheScreen();
});

test('Refresh colleagues shows the new count and time', async () => {
  const {portal} = await renderSettings();
  portal.colleagues = portal.colleagues.slice(0, 2);
  jest.setSystemTime(new Date('2027-01-15T14:32:00'));

  await pressButton(/Обновить коллег/);

  expect(screen.getByText('2 коллеги · сегодня в 14:32')).toBeOnTheScreen();
});

test('Refresh colleagues shows why it failed', async () => {
  const {portal} = await renderSettings();
  portal.switches.directoryUnavailable = true;

  await pressButton(/Обновить коллег/);

  expect(screen.getByText('Портал временно недоступен.')).toBeOnTheScreen();
});

test('keeps the countdown length across a relaunch', async () => {
  const {relaunchApp} = await renderSettings();
  await pressButton('5 секунд');

  await renderSettings(relaunchApp);

  expect(getButton('5 секунд')).toBeSelected();
});

test('Cancel in the unpair sheet keeps the pairing', async () => {
  await renderSettings();
  await pressButton('Отвязать телефон');

  await pressButton('Отмена');

  expect(screen.getByText('portal.example.ru')).toBeOnTheScreen();
});

test('leads to help for each way of quick start', async () => {
  await renderSettings();

  await pressButton(/Быстрый запуск/);

  const headings = screen.getAllByRole('heading').map(({children}) => children[0]);
  expect(headings).toEqual([
    'Быстрый запуск',
    'Кнопка действия',
    'Пункт управления',
    'Siri',
    'Команды',
  ]);
});

test('in demo mode without a pairing, offers to pair and then opens Dictate', async () => {
  const {scanPairingCode} = await renderSettings(renderDemoApp);

  await pressButton(/Подключить портал/);
  await scanPairingCode();

  expect(getButton('Микрофон')).toBeOnTheScreen();
  expect(screen.queryByText('ДЕМО')).toBeNull();
});

test('switching demo mode off without a pairing returns to Welcome', async () => {
  await renderSettings(renderDemoApp);

  await toggleSwitch('Демо-режим');

  expect(getButton('Сканировать QR-код')).toBeOnTheScreen();
});
