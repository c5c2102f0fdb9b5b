import {screen} from '@testing-library/react-native';
import {PHRASE, renderApp, renderPairedApp} from '../support/renderApp';
import {applyDeviceEvent, getButton, pressButton, waitForTransition} from '../support/userActions';

test('11. Quick start, cold launch', async () => {
  const {relaunchApp} = await renderPairedApp();

  await relaunchApp(({quickStart}) => quickStart.runShortcut());
  await waitForTransition();

  expect(screen.getByText('Слушаю…')).toBeOnTheScreen();
  expect(getButton('Готово')).toBeOnTheScreen();
});

test.each([
  ['Dictate', []],
  ['Feed', ['Лента']],
  ['the help screen', ['Настройки', /Быстрый запуск/]],
  ['a sheet', ['Настройки', 'Отвязать телефон']],
])('11. Quick start, warm launch from %s', async (screenName, buttonNames) => {
  const {services} = await renderPairedApp();
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  await applyDeviceEvent(services.quickStart.runShortcut);

  expect(screen.getByText('Слушаю…')).toBeOnTheScreen();
});

test('11. Quick start, repeated from another tab', async () => {
  const {services} = await renderPairedApp();
  await applyDeviceEvent(services.quickStart.runShortcut);
  await pressButton('Отмена');
  await pressButton('Лента');

  await applyDeviceEvent(services.quickStart.runShortcut);

  expect(screen.getByText('Слушаю…')).toBeOnTheScreen();
});

test('11. Quick start, during a countdown', async () => {
  const {dictatePhrase, services} = await renderPairedApp();
  await dictatePhrase(PHRASE);

  await applyDeviceEvent(services.quickStart.runShortcut);

  expect(screen.getByText('Слушаю…')).toBeOnTheScreen();
});

test('11. Quick start, unpaired', async () => {
  const {services} = await renderApp();
  await pressButton('Лента');

  await applyDeviceEvent(services.quickStart.runShortcut);

  expect(screen.getByText('Сначала подключите телефон')).toBeOnTheScreen();
});
