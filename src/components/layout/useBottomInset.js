import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';

/**
 * `bottomInset` keeps content clear of the system's bottom bar.
 * `keyboardOverlap` is the part of it that an open keyboard may cover.
 */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const bottomInset = Math.max(bottom + SPACING.xs, SPACING.lg);
  return { bottomInset, keyboardOverlap: bottomInset - SPACING.md };
}
