import { useRef, useState } from 'react';

// In points. The two heights are rounded to pixels separately.
const HEIGHT_TOLERANCE = 1;

/** Returns `[isOverflowing, updateHeights]`. A scroll view reports `{ viewportHeight }` and `{ contentHeight }` to the latter. */
export function useScrollOverflow() {
  const heightsRef = useRef({ viewportHeight: Infinity, contentHeight: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeights(heights) {
    heightsRef.current = { ...heightsRef.current, ...heights };
    const { viewportHeight, contentHeight } = heightsRef.current;
    setIsOverflowing(contentHeight > viewportHeight + HEIGHT_TOLERANCE);
  }

  return [isOverflowing, updateHeights];
}
