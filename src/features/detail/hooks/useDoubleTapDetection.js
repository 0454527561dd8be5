import { useRef } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Returns `detectDoubleTap()`, which records a tap and returns whether it is the second of a double tap. */
export function useDoubleTapDetection() {
  const firstTapTimeRef = useRef(-Infinity);

  return function detectDoubleTap() {
    const tapTime = performance.now();
    if (tapTime - firstTapTimeRef.current < DOUBLE_TAP_TIMEOUT_MS) return true;
    firstTapTimeRef.current = tapTime;
    return false;
  };
}
