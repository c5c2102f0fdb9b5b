import {nativeFakes, resetNativeFakes} from '../../../test/fakes/native';
import {createQuickStart} from './createQuickStart';

beforeEach(resetNativeFakes);

jest.useFakeTimers();

test('has no pending request before the intent runs', async () => {
  expect(await createQuickStart().consumePendingRequest()).toBe(false);
});

test('finds a request made before JavaScript started', async () => {
  nativeFakes.quickStart.performIntent();

  expect(await createQuickStart().consumePendingRequest()).toBe(true);
});

test('consumes a request once', async () => {
  const quickStart = createQuickStart();
  nativeFakes.quickStart.performIntent();

  await quickStart.consumePendingRequest();

  expect(await quickStart.consumePendingRequest()).toBe(false);
});

test.each([
  [10000, true],
  [10001, false],
])('for a request that is %i ms old, resolves to %s', async (ageMs, expected) => {
  nativeFakes.quickStart.performIntent();

  jest.advanceTimersByTime(ageMs);

  expect(await createQuickStart().consumePendingRequest()).toBe(expected);
});

test('signals a subscriber when the intent runs', () => {
  const listener = jest.fn();
  createQuickStart().subscribeToRequests(listener);

  nativeFakes.quickStart.performIntent();

  expect(listener.mock.calls).toEqual([[]]);
});

test('stops signalling after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createQuickStart().subscribeToRequests(listener);

  unsubscribe();
  nativeFakes.quickStart.performIntent();

  expect(listener).not.toHaveBeenCalled();
});
