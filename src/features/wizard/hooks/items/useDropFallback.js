import { useCallback, useEffect, useRef, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

// Longer than the list's 200 ms drop animation, at whose end it calls `onReorder`.
const REORDER_TIMEOUT_MS = 400;

/**
 * react-native-reorderable-list 0.18.2 skips `onReorder` for a row released exactly
 * on its target offset, and leaves its cells translated as if the row had moved.
 * Returns list props that then call `onMove` and remount the cells.
 */
export function useDropFallback(onMove) {
  const [remountCount, setRemountCount] = useState(0);
  const timeoutIdRef = useRef(null);
  const hasTimedOutRef = useRef(false);
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  const startTimeout = useCallback(
    move => {
      hasTimedOutRef.current = false;
      timeoutIdRef.current = setTimeout(() => {
        hasTimedOutRef.current = true;
        onMove(move);
        setRemountCount(count => count + 1);
      }, REORDER_TIMEOUT_MS);
    },
    [onMove],
  );

  const onDragEnd = useCallback(
    move => {
      'worklet';
      if (move.from !== move.to) scheduleOnRN(startTimeout, move);
    },
    [startTimeout],
  );

  function onReorder(move) {
    clearTimeout(timeoutIdRef.current);
    if (!hasTimedOutRef.current) onMove(move);
  }

  return {
    keyExtractor: row => `${row.id}-${remountCount}`,
    onDragEnd,
    onReorder,
  };
}
