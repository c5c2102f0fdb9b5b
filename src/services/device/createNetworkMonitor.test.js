import {nativeFakes, resetNativeFakes} from '../../../test/fakes/native';
import {createNetworkMonitor} from './createNetworkMonitor';

beforeEach(resetNativeFakes);

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('when NetInfo reports %s, isConnected resolves to %s', async (nativeValue, expected) => {
  nativeFakes.netInfo.setConnected(nativeValue);

  expect(await createNetworkMonitor().isConnected()).toBe(expected);
});

test('makes no reachability request', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});

  await createNetworkMonitor().isConnected();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('notifies a subscriber when the connection is lost', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribeToConnection(listener);

  nativeFakes.netInfo.setConnected(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribeToConnection(listener);

  unsubscribe();
  nativeFakes.netInfo.setConnected(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});
