import {screen} from '@testing-library/react-native';
import {PHRASE, renderPairedApp} from '../test/support/renderApp';
import {advanceTime, applyDeviceEvent, getButton, pressButton} from '../test/support/userActions';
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

describe('after a render error on Countdown', () => {
  async function renderRecoveryScreen() {
    const app = await renderPairedApp();
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(colleagueNames, 'describeColleague').mockImplementation(() => {
      throw new Error('Render failed');
    });
    await app.dictatePhrase(PHRASE);
    await advanceTime(10000);
    colleagueNames.describeColleague.mockRestore();
    return app;
  }

  test('shows the recovery screen', async () => {
    await renderRecoveryScreen();

    expect(screen.getByText('Что-то пошло не так')).toBeOnTheScreen();
  });

  test('Retry returns to the app, where the draft is cancelled', async () => {
    await renderRecoveryScreen();

    await pressButton('Повторить');

    expect(getButton(/Иван Петров, Отменено/)).toBeOnTheScreen();
  });

  test('a quick start listens on Dictate, not behind the recovery screen', async () => {
    const {services} = await renderRecoveryScreen();

    await applyDeviceEvent(services.quickStart.runShortcut);

    expect(screen.getByText('Слушаю…')).toBeOnTheScreen();
  });
});
