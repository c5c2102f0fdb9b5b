import {useEffect, useRef} from 'react';

const GUARD_DURATION_MS = 300;

/** Wraps `onPress` to ignore the first 300 ms, for a control that appears under the finger. */
export function useMountGuard(onPress) {
  const isEnabledRef = useRef(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      isEnabledRef.current = true;
    }, GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (...args) => {
    if (isEnabledRef.current) {
      onPress(...args);
    }
  };
}
