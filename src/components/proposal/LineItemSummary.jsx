import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/metrics';
import { useIsNarrow } from '../layout/useIsNarrow';
import AmountText from '../text/AmountText';
import AppText from '../text/AppText';
import { useLineItemTexts } from './useLineItemTexts';

// An amount that would leave the description less than this moves to its own line.
const MIN_TEXT_WIDTH = 120;
// A longer amount comes with a unit price that needs a phone's full width too.
const MAX_INLINE_AMOUNT_LENGTH = 16;

/**
 * `pricing` holds the proposal's `currency`, `taxName` and `secondTaxName`.
 * `isSelected` marks an optional line that the client chose. `hasOptionNote` is
 * false under a heading that already says that the line is optional.
 */
export default function LineItemSummary({
  lineItem,
  pricing,
  isSelected,
  hasOptionNote,
}) {
  const isNarrow = useIsNarrow();
  const isPhoneWidth = useIsNarrow(SIZES.maxContentWidth);
  const { calculation, discount, note, amount } = useLineItemTexts(
    lineItem,
    pricing,
    { isSelected, hasOptionNote },
  );
  const isCounted = !lineItem.isOptional || isSelected;
  const isStacked =
    isNarrow || (isPhoneWidth && amount.length > MAX_INLINE_AMOUNT_LENGTH);

  return (
    <View style={styles.row}>
      <View style={[styles.texts, isStacked && styles.fullWidth]}>
        <AppText variant="bodyStrong">{lineItem.description}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {calculation}
          {discount && ' · '}
          {discount && (
            <AppText variant="label" color="success">
              {discount}
            </AppText>
          )}
        </AppText>
        {note && (
          <AppText variant="caption" color="onSurfaceVariant">
            {note}
          </AppText>
        )}
      </View>
      <AmountText
        align="right"
        color={isCounted ? 'onSurface' : 'onSurfaceVariant'}
      >
        {amount}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    rowGap: SPACING.xxs,
  },
  // No `flexShrink`: Yoga ignores the basis of a sole child that both grows and shrinks, and never wraps.
  texts: {
    flexGrow: 1,
    flexBasis: MIN_TEXT_WIDTH,
    gap: SPACING.xxs,
  },
  fullWidth: { flexBasis: '100%' },
});
