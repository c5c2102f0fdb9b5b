import {fireEvent, screen} from '@testing-library/react-native';
import {PHRASE, renderPairedApp} from './support/renderApp';
import {
  advanceTime,
  applyDeviceEvent,
  fireTalkButtonEvent,
  getButton,
  pressButton,
  waitForTransition,
} from './support/userActions';

async function renderWithVoiceOver() {
  const app = await renderPairedApp();
  const {screenReader, speechRecognizer} = app.services;
  await applyDeviceEvent(() => screenReader.setEnabled(true));
  speechRecognizer.phrase = PHRASE;
  return {...app, announcements: screenReader.announcements};
}

async function dictateWithDoubleTaps() {
  await fireTalkButtonEvent('accessibilityTap');
  await advanceTime(1000);
  await fireTalkButtonEvent('accessibilityTap');
  await waitForTransition();
  await waitForTransition();
}

test('two double-taps make a draft that waits for an explicit Send', async () => {
  const {portal} = await renderWithVoiceOver();

  await dictateWithDoubleTaps();
  await advanceTime(20000);
  expect(portal.messages).toEqual([]);
  await pressButton('Отправить сейчас');

  expect(portal.messages).toMatchObject([{body: 'встреча в три'}]);
});

test('announces the draft and then the result', async () => {
  const {announcements} = await renderWithVoiceOver();
  announcements.length = 0;

  await dictateWithDoubleTaps();
  await pressButton('Отправить сейчас');

  expect(announcements).toEqual([
    'Иван Сергеевич Петров, Отдел продаж, Руководитель: встреча в три',
    'Проверьте сообщение и нажмите «Отправить сейчас»',
    'Отправлено: Иван Петров',
  ]);
});

test('announces that the recipient is unconfirmed', async () => {
  const {announcements, services} = await renderWithVoiceOver();
  services.speechRecognizer.phrase = 'Скажи Петровой, что отчёт готов';

  await dictateWithDoubleTaps();

  expect(announcements.at(-1)).toMatch('Проверьте получателя');
});

test('holds an announcement back until the microphone has closed', async () => {
  const {announcements, holdAndSpeak, portal} = await renderWithVoiceOver();
  portal.switches.slow = true;
  await dictateWithDoubleTaps();
  await pressButton('Отправить сейчас');
  announcements.length = 0;

  await holdAndSpeak('');
  await advanceTime(15000);
  expect(announcements).toEqual([]);
  await fireTalkButtonEvent('responderRelease');
  await waitForTransition();

  expect(announcements).toContain('Не отправлено: Иван Петров');
});

test('deletes a message through an accessibility action', async () => {
  const {sendPhrase} = await renderPairedApp();
  await sendPhrase(PHRASE);
  await pressButton('Лента');

  await fireEvent(getButton(/^Иван Петров/), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });

  expect(screen.getByText('Сообщений пока нет')).toBeOnTheScreen();
});

test.each([
  ['Dictate', []],
  ['Feed', ['Лента']],
  ['the message sheet', [/^Иван Петров/]],
  ['Edit', [/^Иван Петров/, 'Написать ещё']],
  ['the recipient search', [/^Иван Петров/, 'Написать ещё', /Изменить получателя/]],
  ['Settings', ['Настройки']],
  ['the unpair sheet', ['Настройки', 'Отвязать телефон']],
])('every control on %s has a Russian label', async (screenName, buttonNames) => {
  const {sendPhrase} = await renderPairedApp();
  await sendPhrase(PHRASE);
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  for (const control of screen.getAllByRole(/button|switch|adjustable/)) {
    expect(control).toHaveAccessibleName(/^[^a-z]*[а-я][^a-z]*$|Siri/i);
  }
});
