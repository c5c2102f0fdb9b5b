import {screen} from '@testing-library/react-native';
import {createTestPortals} from '../../test/support/createTestPortals';
import {PHRASE, renderPairedApp} from '../../test/support/renderApp';
import {
  advanceTime,
  applyDeviceEvent,
  fireTalkButtonEvent,
  getButton,
  pressButton,
  waitForTransition,
} from '../../test/support/userActions';
import {COLOR_SCHEMES} from '../theme';

test('highlights the name and shows the recipient while the user is speaking', async () => {
  const {holdAndSpeak} = await renderPairedApp();

  await holdAndSpeak('Скажи Ивану Петрову, что встреча');

  expect(screen.getByText('Ивану Петрову')).toHaveStyle({color: COLOR_SCHEMES.light.primaryText});
  expect(screen.getByText('Иван Петров')).toBeOnTheScreen();
});

test('the status line follows a message from touch-down to its request', async () => {
  const {portal, services} = await renderPairedApp();
  portal.switches.slow = true;
  services.speechRecognizer.phrase = PHRASE;

  await fireTalkButtonEvent('responderGrant');
  expect(screen.getByText('Включаю микрофон…')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.getByText('Слушаю…')).toBeOnTheScreen();
  await fireTalkButtonEvent('responderRelease');
  expect(screen.getByText('Ищу коллегу…')).toBeOnTheScreen();
  await advanceTime(4000);
  await waitForTransition();
  expect(screen.getByText('Отправляю…')).toBeOnTheScreen();
});

test('a slide to the left cancels', async () => {
  const {holdAndSpeak} = await renderPairedApp();
  await holdAndSpeak(PHRASE);

  await fireTalkButtonEvent('responderMove', {offsetX: -120});
  await fireTalkButtonEvent('responderRelease');
  await waitForTransition();

  expect(screen.getByText('Скажите, например')).toBeOnTheScreen();
});

test('the move of a second finger does not cancel', async () => {
  const {holdAndSpeak} = await renderPairedApp();
  await holdAndSpeak(PHRASE);

  await fireTalkButtonEvent('responderMove', {identifier: 1, offsetX: -190});

  expect(screen.getByText('Слушаю…')).toBeOnTheScreen();
});

test('hands-free Cancel still works while the final result is awaited', async () => {
  const {services} = await renderPairedApp();
  services.speechRecognizer.phrase = PHRASE;
  await applyDeviceEvent(services.quickStart.runShortcut);
  await fireTalkButtonEvent('responderGrant');

  await pressButton('Отмена');

  expect(screen.getByText('Скажите, например')).toBeOnTheScreen();
});

test('a slide up leaves listening on until Done', async () => {
  const {holdAndSpeak} = await renderPairedApp();
  await holdAndSpeak(PHRASE);

  await fireTalkButtonEvent('responderMove', {offsetY: -120});
  await fireTalkButtonEvent('responderRelease');
  await pressButton('Готово');

  expect(screen.getByText('Отправка через 3 секунды')).toBeOnTheScreen();
});

test('switching tabs ends hands-free listening with a paused draft', async () => {
  const {holdAndSpeak} = await renderPairedApp();
  await holdAndSpeak(PHRASE);
  await fireTalkButtonEvent('responderMove', {offsetY: -120});

  await pressButton('Лента');

  expect(screen.getByText('Диктовка прервалась. Проверьте текст')).toBeOnTheScreen();
});

test('is idle after the permission prompt of the first hold', async () => {
  const {holdAndSpeak, services} = await renderPairedApp();
  services.speechRecognizer.microphonePermission.status = 'undetermined';

  await holdAndSpeak(PHRASE);

  expect(screen.getByText('Всё готово')).toBeOnTheScreen();
  expect(services.speechRecognizer.sessions).toEqual([]);
});

test.each([
  ['onDeviceUnavailable', /Основные → Клавиатура/],
  ['microphoneUnavailable', 'Микрофон занят'],
  ['recognitionFailed', 'Не удалось распознать речь'],
])('explains the recogniser error %s', async (errorCode, expectedText) => {
  const {dictatePhrase, services} = await renderPairedApp();
  services.speechRecognizer.startErrorCode = errorCode;

  await dictatePhrase(PHRASE);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows that the latest message has failed, and why', async () => {
  const {sendPhrase, portal} = await renderPairedApp();
  portal.switches.unreachable = true;

  await sendPhrase(PHRASE);

  expect(getButton(/^Иван Петров/)).toHaveTextContent(/Не отправлено.*Портал недоступен/);
});

test('offers to load a directory that pairing could not', async () => {
  const portals = createTestPortals();
  portals.portal.switches.directoryUnavailable = true;
  await renderPairedApp({portals});
  portals.portal.switches.directoryUnavailable = false;

  await pressButton('Загрузить коллег');

  expect(screen.getByText('Скажите, например')).toBeOnTheScreen();
});

test('"Nothing to send" offers Edit with the recipient kept', async () => {
  const {dictatePhrase} = await renderPairedApp();
  await dictatePhrase('Скажи Ивану Петрову');
  expect(screen.getByText('Нечего отправлять')).toBeOnTheScreen();

  await pressButton('Изменить');

  expect(getButton(/^Кому: Иван Сергеевич Петров/)).toBeOnTheScreen();
});

describe('after a name that is one letter off', () => {
  beforeEach(async () => {
    const {dictatePhrase} = await renderPairedApp();
    await dictatePhrase('Скажи Анне Смерновой, что счёт оплачен');
  });

  test('a suggestion starts the countdown', async () => {
    await pressButton(/Анна Олеговна Смирнова/);

    expect(screen.getByText('Отправка через 3 секунды')).toBeOnTheScreen();
  });

  test('Edit keeps the text', async () => {
    await pressButton('Изменить');

    expect(screen.getByLabelText('Сообщение')).toHaveDisplayValue('счёт оплачен');
  });

  test('Retry listens again', async () => {
    await pressButton('Повторить');

    expect(screen.getByText('Слушаю…')).toBeOnTheScreen();
  });
});
