import {advanceTime, createPairedStore, PHRASE} from '../../../test/support/testStores';
import {setDemoMode} from '../settings/setDemoMode';
import {selectDirectory} from './directorySlice';
import {refreshDirectory} from './directoryThunks';

const DAY_MS = 24 * 60 * 60 * 1000;

describe.each([
  ['a launch', ({relaunchApp}) => relaunchApp()],
  ['a return to the foreground', ({services}) => services.appLifecycle.setActive(true)],
])('%s', (description, triggerCheck) => {
  test.each([
    ['keeps a cache that is 24 h old', DAY_MS, false, 0],
    ['refreshes an older cache', DAY_MS + 1, false, 1],
    ['makes no request in demo mode', DAY_MS + 1, true, 0],
  ])('%s', async (title, cacheAgeMs, isDemoMode, expectedRequestCount) => {
    const testStore = await createPairedStore();
    testStore.dispatch(setDemoMode(isDemoMode));
    testStore.requests.length = 0;
    await advanceTime(cacheAgeMs);

    await triggerCheck(testStore);
    await advanceTime(0);

    expect(testStore.getRequestCount('colleagues')).toBe(expectedRequestCount);
  });
});

test.each([
  ['no response', null, 'unreachable'],
  ['a login page', {status: 200, body: '<html></html>'}, 'unexpectedResponse'],
  ['a malformed list', {status: 200, body: {colleagues: [1, 2]}}, 'unexpectedResponse'],
  [
    'too many colleagues',
    {status: 200, body: {colleagues: Array(50001).fill({})}},
    'directoryTooLarge',
  ],
])('keeps the cache after %s', async (description, response, expectedCode) => {
  const {dispatch, overrideResponse, getState} = await createPairedStore();
  const {cache} = selectDirectory(getState());
  overrideResponse(response);

  await dispatch(refreshDirectory());

  expect(selectDirectory(getState())).toMatchObject({cache, refreshError: {code: expectedCode}});
});

test('a refresh in progress does not block dictation', async () => {
  const {dispatch, dictatePhrase, getDraft, portal} = await createPairedStore();
  portal.switches.slow = true;
  dispatch(refreshDirectory());

  await dictatePhrase(PHRASE);

  expect(getDraft().status).toBe('countdown');
});

test('concurrent refreshes make one request', async () => {
  const {dispatch, requests} = await createPairedStore();
  requests.length = 0;

  await Promise.all([dispatch(refreshDirectory()), dispatch(refreshDirectory())]);

  expect(requests).toHaveLength(1);
});
