import {screen} from '@testing-library/react-native';
import {PHRASE, renderDemoApp, renderPairedApp} from '../../test/support/renderApp';
import {
  advanceTime,
  applyDeviceEvent,
  getButton,
  pressButton,
  swipeBack,
} from '../../test/support/userActions';

async function renderCountdown() {
  const app = await renderPairedApp();
  await app.dictatePhrase(PHRASE);
  return app;
}

test('Send now ignores the first 300 ms', async () => {
  const {portal} = await renderCountdown();

  await pressButton('Отправить сейчас');
  expect(portal.messages).toEqual([]);
  await pressButton('Отправить сейчас');

  expect(portal.messages).toHaveLength(1);
});

test('says that it is paused after a return to the app, and Continue sends', async () => {
  const {portal, services} = await renderCountdown();
  await applyDeviceEvent(() => services.appLifecycle.setActive(false));
  await applyDeviceEvent(() => services.appLifecycle.setActive(true));
  expect(screen.getByText('Отправка на паузе')).toBeOnTheScreen();

  await pressButton('Продолжить');
  await advanceTime(3000);

  expect(portal.messages).toHaveLength(1);
});

test('is the first screen after the app was killed with a draft', async () => {
  const {relaunchApp} = await renderCountdown();

  await relaunchApp();

  expect(screen.getByText(/Черновик восстановлен/)).toBeOnTheScreen();
});

test('the start of a swipe back pauses the countdown', async () => {
  await renderCountdown();

  await swipeBack({distance: 20});

  expect(screen.getByText('Отправка на паузе')).toBeOnTheScreen();
});

test('a completed swipe back cancels the message', async () => {
  await renderCountdown();

  await swipeBack({distance: 700});

  expect(getButton(/Иван Петров, Отменено/)).toBeOnTheScreen();
});

test('shows the demo banner in demo mode', async () => {
  const {dictatePhrase} = await renderDemoApp();

  await dictatePhrase(PHRASE);

  expect(screen.getByText('ДЕМО')).toBeOnTheScreen();
});
