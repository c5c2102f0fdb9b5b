import {screen} from '@testing-library/react-native';
import {PHRASE, renderPairedApp} from '../../test/support/renderApp';
import {advanceTime, getButton, pressButton, queryButton} from '../../test/support/userActions';
import * as messageListModule from '../components/feed/MessageList';

const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

test('lists messages newest first under day headings', async () => {
  const {sendPhrase} = await renderPairedApp();
  await sendPhrase(PHRASE);
  jest.setSystemTime(Date.now() + DAY_MS);
  await sendPhrase('Напиши Анне Смирновой привет');

  await pressButton('Лента');

  const texts = screen
    .getAllByText(/^(Сегодня|Вчера|Иван Петров|Анна Смирнова)$/)
    .map(({children}) => children[0]);
  expect(texts).toEqual(['Сегодня', 'Анна Смирнова', 'Вчера', 'Иван Петров']);
});

test('adds the patronymic and the department for a namesake', async () => {
  const {sendPhrase} = await renderPairedApp();
  await sendPhrase('Скажи Сергею Олеговичу, что сборка готова');

  await pressButton('Лента');

  expect(getButton(/^Сергей/)).toHaveTextContent(/Сергей Олегович Иванов.*Разработка/);
});

test('says that a message with an unknown outcome may have arrived', async () => {
  const {sendPhrase, portal} = await renderPairedApp();
  portal.switches.deliveryUnknown = true;
  await sendPhrase(PHRASE);

  await pressButton(/^Лента/);

  expect(screen.getByText('Сообщение могло дойти. Повтор не создаст копию.')).toBeOnTheScreen();
});

test('shows the failed count on its tab', async () => {
  const {sendPhrase, portal} = await renderPairedApp();
  portal.switches.unreachable = true;

  await sendPhrase(PHRASE);
  await sendPhrase(PHRASE);

  expect(getButton(/^Лента/)).toHaveAccessibleName('Лента, 2 сообщения не отправлены');
});

test('keeps a failed message, without Retry, after the pairing is revoked', async () => {
  const {sendPhrase, portal} = await renderPairedApp();
  portal.revokeTokens();
  await sendPhrase(PHRASE);

  await pressButton('Лента');

  expect(screen.getByText('встреча в три')).toBeOnTheScreen();
  expect(queryButton('Повторить')).toBeNull();
});

test('is not rendered again by partial transcripts or countdown ticks', async () => {
  const renderList = jest.spyOn(messageListModule, 'default');
  const {sendPhrase, holdAndSpeak, releaseButton} = await renderPairedApp();
  await sendPhrase(PHRASE);
  await pressButton('Лента');
  await pressButton('Диктовка');
  expect(renderList).toHaveBeenCalled();

  renderList.mockClear();
  await holdAndSpeak(PHRASE);
  expect(renderList).not.toHaveBeenCalled();

  await releaseButton();
  await advanceTime(500);
  renderList.mockClear();
  await advanceTime(2000);
  expect(renderList).not.toHaveBeenCalled();
});
