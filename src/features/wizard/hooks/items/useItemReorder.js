import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../../contexts/ServicesContext';
import { moveLineItemRow } from '../../../../domain/itemRows';
import { usePricingEditor } from './usePricingEditor';

const DRAG_ACTIVATION_DISTANCE = 10;

/**
 * Returns the reorderable list's gesture and callbacks. `moveRow` also serves the
 * accessibility actions. `hasDragStarted` is true from a drag's start until the next move.
 */
export function useItemReorder(rowCount) {
  const { t } = useTranslation();
  const { notifySelection } = useServices().haptics;
  const { updatePricing } = usePricingEditor();
  const [hasDragStarted, setHasDragStarted] = useState(false);

  // A pan in any direction would capture the iOS back swipe.
  const panGesture = useMemo(
    () =>
      Gesture.Pan().activeOffsetY([
        -DRAG_ACTIVATION_DISTANCE,
        DRAG_ACTIVATION_DISTANCE,
      ]),
    [],
  );

  const handleDragChange = useCallback(() => {
    'worklet';
    scheduleOnRN(notifySelection);
    scheduleOnRN(setHasDragStarted, true);
  }, [notifySelection]);

  const moveRow = useCallback(
    ({ from, to }) => {
      if (to < 0 || to >= rowCount) return;
      setHasDragStarted(false);
      updatePricing(pricing => moveLineItemRow(pricing, from, to));
      notifySelection();
      AccessibilityInfo.announceForAccessibility(
        t('items.moved', { rowNumber: to + 1, rowCount }),
      );
    },
    [notifySelection, rowCount, t, updatePricing],
  );

  return { panGesture, hasDragStarted, handleDragChange, moveRow };
}
