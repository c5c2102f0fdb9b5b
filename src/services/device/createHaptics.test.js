import {nativeFakes, resetNativeFakes} from '../../../test/fakes/native';
import {createHaptics} from './createHaptics';

beforeEach(resetNativeFakes);

test.each([
  ['listening', 'impactMedium'],
  ['sent', 'notificationSuccess'],
  ['failed', 'notificationError'],
])('plays the feedback %s as %s', (name, expectedType) => {
  createHaptics().playFeedback(name);

  expect(nativeFakes.haptics.triggeredTypes).toEqual([expectedType]);
});
