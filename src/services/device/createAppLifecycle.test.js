import {nativeFakes, resetNativeFakes} from '../../../test/fakes/native';
import {createAppLifecycle} from './createAppLifecycle';

beforeEach(resetNativeFakes);

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('in the state %s, isActive returns %s', (state, expected) => {
  const appLifecycle = createAppLifecycle();

  nativeFakes.appState.setState(state);

  expect(appLifecycle.isActive()).toBe(expected);
});

test('notifies a subscriber when the app resigns and regains the active state', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToActiveState(listener);

  nativeFakes.appState.setState('inactive');
  nativeFakes.appState.setState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().subscribeToActiveState(listener);

  unsubscribe();
  nativeFakes.appState.setState('inactive');

  expect(listener).not.toHaveBeenCalled();
});
