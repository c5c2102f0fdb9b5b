import {screen} from '@testing-library/react-native';
import {COUNTDOWN_DURATION_MS, PHRASE, renderDemoApp, renderPairedApp} from '../support/renderApp';
import {advanceTime, getButton, pressButton, waitForTransition} from '../support/userActions';

test('2. Demo send', async () => {
  const {dictatePhrase, requests} = await renderDemoApp();

  await dictatePhrase('Скажи Ивану Петрову, что встреча в три');

  expect(screen.getByText('Отправка через 3 секунды')).toBeOnTheScreen();
  expect(screen.getByText('Иван Петров')).toBeOnTheScreen();
  expect(screen.getByText('встреча в три')).toBeOnTheScreen();

  await advanceTime(COUNTDOWN_DURATION_MS);
  await waitForTransition();
  await pressButton('Лента');

  expect(screen.getByText('Отправлено')).toBeOnTheScreen();
  expect(screen.getByText('Демо')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('3. Case-insensitive match', async () => {
  const {dictatePhrase} = await renderPairedApp();

  await dictatePhrase('напиши Анне Смирновой привет');

  expect(screen.getByText('Отправка через 3 секунды')).toBeOnTheScreen();
  expect(screen.getByText('Анна Смирнова')).toBeOnTheScreen();
});

test('4. Duplicate names', async () => {
  const {dictatePhrase} = await renderPairedApp();

  await dictatePhrase('скажи Сергею Иванову ок');
  await waitForTransition();

  expect(getButton(/Сергей Павлович Иванов/)).toHaveTextContent(/Логистика/);
  expect(getButton(/Сергей Олегович Иванов/)).toHaveTextContent(/Разработка/);

  await pressButton(/Сергей Олегович Иванов/);

  expect(screen.getByText('Отправка через 3 секунды')).toBeOnTheScreen();
  expect(screen.getByText('Сергей Олегович Иванов')).toBeOnTheScreen();
});

test('10. Permission denied', async () => {
  const {dictatePhrase, services} = await renderDemoApp();
  services.speechRecognizer.microphonePermission.status = 'denied';

  await dictatePhrase(PHRASE);
  await pressButton('Открыть Настройки');

  expect(screen.getByText('Нет доступа к микрофону')).toBeOnTheScreen();
  expect(services.systemSettings.getOpenCount()).toBe(1);
});
