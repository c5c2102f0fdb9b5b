import {screen} from '@testing-library/react-native';
import {COUNTDOWN_DURATION_MS, PHRASE, renderPairedApp} from '../support/renderApp';
import {advanceTime, applyDeviceEvent, pressButton, typeText} from '../support/userActions';

test('5. Cancel', async () => {
  const {dictatePhrase, portal} = await renderPairedApp();
  await dictatePhrase(PHRASE);

  await pressButton('Отменить');
  await advanceTime(COUNTDOWN_DURATION_MS);
  await pressButton('Лента');

  expect(screen.getByText('Отменено')).toBeOnTheScreen();
  expect(portal.messages).toEqual([]);
});

test('6. Edit', async () => {
  const {dictatePhrase, portal} = await renderPairedApp();
  await dictatePhrase(PHRASE);
  await advanceTime(2000);

  await pressButton('Изменить');
  await typeText('Сообщение', 'встреча в четыре');
  await pressButton('Сохранить');

  expect(screen.getByText('Отправка через 3 секунды')).toBeOnTheScreen();

  await advanceTime(COUNTDOWN_DURATION_MS);

  expect(portal.messages).toMatchObject([{recipientId: '1', body: 'встреча в четыре'}]);
});

test('7. Offline', async () => {
  const {sendPhrase, portal, services} = await renderPairedApp();
  await applyDeviceEvent(() => services.networkMonitor.setConnected(false));

  await sendPhrase(PHRASE);
  await pressButton(/^Лента/);

  expect(screen.getByText('Не отправлено')).toBeOnTheScreen();
  expect(screen.getByText('Нет соединения')).toBeOnTheScreen();

  await applyDeviceEvent(() => services.networkMonitor.setConnected(true));
  await pressButton('Повторить');

  expect(screen.getByText('Отправлено')).toBeOnTheScreen();
  expect(portal.messages).toMatchObject([{body: 'встреча в три'}]);
});
