import {useEffect} from 'react';
import {useReducedMotion, useSharedValue, withTiming} from 'react-native-reanimated';
import {useServices} from '../context/ServicesContext';

const SMOOTHING_CONFIG = {duration: 120};
// Above zero, so that an open microphone looks open in silence too.
const SILENT_LEVEL = 0.4;

/** The microphone level, 0 to 1, as a shared value, so that it animates without a render. */
export function useInputLevel(isListening) {
  const {speechRecognizer} = useServices();
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(0);

  useEffect(() => {
    const animateLevel = value => level.set(withTiming(value, SMOOTHING_CONFIG));
    if (isListening && !isMotionReduced) {
      animateLevel(SILENT_LEVEL);
      return speechRecognizer.subscribeToInputLevel(inputLevel =>
        animateLevel(SILENT_LEVEL + inputLevel * (1 - SILENT_LEVEL)),
      );
    }
    animateLevel(0);
  }, [isListening, isMotionReduced, level, speechRecognizer]);

  return level;
}
