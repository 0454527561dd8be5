import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { TRANSITION_DURATION_MS } from '../../theme/metrics';

/**
 * Returns the ref of an overlay's title, which gets the screen reader's focus
 * once it is on screen. The focus would otherwise stay on a covered control.
 */
export function useOverlayTitleFocus(title) {
  const titleRef = useRef(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (!titleRef.current) return;
      AccessibilityInfo.sendAccessibilityEvent?.(titleRef.current, 'focus');
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [title]);

  return titleRef;
}
