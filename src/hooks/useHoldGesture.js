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
    onResponderGrant({nativeEvent: {pageX, pageY}}) {
      originRef.current = {pageX, pageY};
      dispatch(toggleListening({isHandsFree: false}));
    },
    onResponderMove({nativeEvent: {pageX, pageY}}) {
      if (originRef.current.pageX - pageX > SLIDE_DISTANCE) {
        dispatch(cancelHold());
      } else if (originRef.current.pageY - pageY > SLIDE_DISTANCE) {
        dispatch(lockHold());
      }
    },
    onResponderRelease: () => dispatch(releaseHold()),
    onResponderTerminate: () => dispatch(interruptHold()),
    onAccessibilityTap: () => dispatch(toggleListening({isHandsFree: true})),
  };
}
