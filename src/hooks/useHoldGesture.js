import {useRef} from 'react';
import {useDispatch} from 'react-redux';
import {
  cancelHold,
  interruptHold,
  lockHold,
  releaseHold,
  toggleListening,
} from '../store/dictation/dictationThunks';

const SLIDE_DISTANCE = 90;

/**
 * Responder props for the talk button. Unlike Pressable, the responder system reports touch-down
 * with no delay, and tells a release from a touch that the system has cancelled.
 */
export function useHoldGesture() {
  const dispatch = useDispatch();
  const originRef = useRef(null);

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({nativeEvent: {identifier, pageX, pageY}}) {
      originRef.current = {identifier, pageX, pageY};
      dispatch(toggleListening({isHandsFree: false}));
    },
    onResponderMove({nativeEvent: {touches}}) {
      const origin = originRef.current;
      // The responder also receives the moves of other fingers, such as those that grip the phone.
      const {pageX, pageY} =
        touches.find(touch => touch.identifier === origin.identifier) ?? origin;
      if (origin.pageX - pageX > SLIDE_DISTANCE) {
        dispatch(cancelHold());
      } else if (origin.pageY - pageY > SLIDE_DISTANCE) {
        dispatch(lockHold());
      }
    },
    onResponderRelease: () => dispatch(releaseHold()),
    onResponderTerminate: () => dispatch(interruptHold()),
    onAccessibilityTap: () => dispatch(toggleListening({isHandsFree: true})),
  };
}
