import { useContext, useMemo } from 'react';
import { FooterHeightContext } from '../../contexts/FooterHeightContext';
import { SIZES, SPACING } from '../../theme/metrics';
import { useBottomInset } from './useBottomInset';

/** Returns the `contentContainerStyle` of a list or scroll view that fills a Screen. */
export function useContentPadding({ hasFloatingButton } = {}) {
  const hasFooter = useContext(FooterHeightContext) > 0;
  const { bottomInset } = useBottomInset();
  const paddingBottom =
    SPACING.lg +
    (hasFooter ? 0 : bottomInset) +
    (hasFloatingButton ? SIZES.button : 0);
  return useMemo(
    () => ({
      paddingTop: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingBottom,
    }),
    [paddingBottom],
  );
}
