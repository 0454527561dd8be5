import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { ROUTES } from '../constants/routeNames';
import { selectIsAtFreeLimit } from '../store/selectors/freeLimitSelectors';

/**
 * Returns `runWithinLimit(action)` for a `recordType` of FREE_LIMITS. At the
 * limit it opens the paywall instead, and runs `action` once if the user comes
 * back with premium.
 */
export function useFreeLimit(recordType) {
  const navigation = useNavigation();
  const store = useStore();
  const blockedActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const blockedAction = blockedActionRef.current;
      blockedActionRef.current = null;
      if (blockedAction && !selectIsAtFreeLimit(store.getState(), recordType))
        blockedAction();
    }, [recordType, store]),
  );

  return function runWithinLimit(action) {
    if (selectIsAtFreeLimit(store.getState(), recordType)) {
      blockedActionRef.current = action;
      navigation.navigate(ROUTES.PAYWALL, { recordType });
    } else {
      action();
    }
  };
}
