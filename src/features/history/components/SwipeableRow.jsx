import { useRecyclingState } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING } from '../../../theme/metrics';
import SwipeActions from './SwipeActions';

// Swipeable measures the actions when a drag starts, which is before they are rendered.
const ACTION_WIDTH = 92;

/**
 * A swipe reveals `actions`, which are rendered only while they are visible.
 * All rows of a list share `openRowRef`, so that opening one closes the previous one.
 */
export default function SwipeableRow({
  recordId,
  openRowRef,
  actions,
  onAction,
  children,
}) {
  const swipeableRef = useRef(null);

  // FlashList recycles this row for other records.
  const [isOpen, setIsOpen] = useRecyclingState(false, [recordId]);
  useEffect(() => {
    const swipeable = swipeableRef.current;
    swipeable.reset();
    // `reset` leaves an open row's tap gesture enabled, which cancels presses on `children`.
    if (openRowRef.current === swipeable) swipeable.close();
  }, [openRowRef, recordId]);

  // Swipeable rebuilds its gestures and worklets whenever one of these callbacks changes.
  const handleOpenStart = useCallback(() => {
    if (openRowRef.current !== swipeableRef.current)
      openRowRef.current?.close();
    openRowRef.current = swipeableRef.current;
    setIsOpen(true);
  }, [openRowRef, setIsOpen]);
  const handleClose = useCallback(() => setIsOpen(false), [setIsOpen]);

  function handleAction(name) {
    swipeableRef.current.close();
    onAction(name);
  }

  const renderActions = progress => (
    <View style={{ width: actions.length * ACTION_WIDTH }}>
      {isOpen && (
        <SwipeActions
          actions={actions}
          progress={progress}
          onAction={handleAction}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={handleClose}
      renderRightActions={renderActions}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The card slides across the gutter to the edge of the screen.
  row: { overflow: 'visible', marginBottom: SPACING.sm },
});
