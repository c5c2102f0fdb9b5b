import {screen} from '@testing-library/react-native';
import {PHRASE, renderPairedApp} from '../test/support/renderApp';
import {advanceTime, getButton, pressButton} from '../test/support/userActions';
import * as colleagueNames from './utils/colleagueNames';

afterEach(() => jest.restoreAllMocks());

test('shows no screen until the stored state is loaded', async () => {
  const {relaunchApp} = await renderPairedApp();

  await relaunchApp(({keyValueStorage}) => {
    keyValueStorage.getAllKeys = () => new Promise(() => {});
  });

  expect(screen.queryAllByText(/./)).toEqual([]);
});

test('offers to retry after a failed read, and then opens with the data', async () => {
  const {relaunchApp} = await renderPairedApp();
  await relaunchApp(({keyValueStorage}) =>
    jest.spyOn(keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('Database is locked')),
  );
  expect(screen.getByText('Не удалось прочитать данные')).toBeOnTheScreen();

  await pressButton('Повторить');

  expect(screen.getByText('Ольга Соколова')).toBeOnTheScreen();
});

test('a render error on Countdown shows the recovery screen and cancels the draft', async () => {
  const {dictatePhrase} = await renderPairedApp();
  jest.spyOn(console, 'error').mockImplementation();
  const describeColleague = jest
    .spyOn(colleagueNames, 'describeColleague')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });

  await dictatePhrase(PHRASE);
  await advanceTime(10000);
  expect(screen.getByText('Что-то пошло не так')).toBeOnTheScreen();
  describeColleague.mockRestore();
  await pressButton('Повторить');

  expect(getButton(/Иван Петров, Отменено/)).toBeOnTheScreen();
});
