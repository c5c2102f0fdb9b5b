import {nativeFakes, resetNativeFakes} from '../../../test/fakes/native';
import {createScreenReader} from './createScreenReader';

beforeEach(resetNativeFakes);

test.each([true, false])('reports the VoiceOver state %s', async isEnabled => {
  nativeFakes.accessibilityInfo.setScreenReaderEnabled(isEnabled);

  expect(await createScreenReader().isEnabled()).toBe(isEnabled);
});

test('notifies a subscriber when VoiceOver is turned on', () => {
  const listener = jest.fn();
  createScreenReader().subscribeToEnabledState(listener);

  nativeFakes.accessibilityInfo.setScreenReaderEnabled(true);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createScreenReader().subscribeToEnabledState(listener);

  unsubscribe();
  nativeFakes.accessibilityInfo.setScreenReaderEnabled(true);

  expect(listener).not.toHaveBeenCalled();
});

test('queues an announcement behind the current speech', () => {
  createScreenReader().announceText('Отправлено');

  expect(nativeFakes.accessibilityInfo.announcements).toEqual([{text: 'Отправлено', queue: true}]);
});
