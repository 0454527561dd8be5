import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppPressable from '../../../../components/buttons/AppPressable';
import Sheet from '../../../../components/layout/Sheet';
import AmountRow from '../../../../components/proposal/AmountRow';
import TotalsSummary from '../../../../components/proposal/TotalsSummary';
import { useLabels } from '../../../../components/proposal/useLabels';
import Icon from '../../../../components/text/Icon';
import {
  selectDraftPricing,
  selectDraftTotals,
} from '../../../../store/slices/draftSlice';
import { SPACING } from '../../../../theme/metrics';
import { TYPOGRAPHY } from '../../../../theme/typography';

const MAX_WINDOW_HEIGHT_RATIO = 0.11;

/** The live totals. A breakdown that would crowd out the list opens in a sheet instead. */
export default function ItemsTotals() {
  const { t } = useTranslation();
  const labels = useLabels();
  const { height, fontScale } = useWindowDimensions();
  const pricing = useSelector(selectDraftPricing);
  const totals = useSelector(selectDraftTotals);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (pricing.lineItems.length === 0) return null;

  const summary = (
    <TotalsSummary hasLargeTotal proposal={pricing} totals={totals} />
  );
  const breakdownRowCount =
    labels.listBreakdownRows(pricing, totals).length +
    labels.listRecurringNotes(pricing, totals).length;
  const breakdownHeight =
    breakdownRowCount * TYPOGRAPHY.body.lineHeight * fontScale;
  if (breakdownHeight <= height * MAX_WINDOW_HEIGHT_RATIO) return summary;

  const totalText = labels.formatTotal(totals, pricing.currency);
  return (
    <>
      <AppPressable
        aria-label={`${t('labels.total')}, ${totalText}`}
        accessibilityHint={t('items.breakdown')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}
      >
        <View aria-hidden style={styles.total}>
          <AmountRow
            isTotal
            label={t('labels.total')}
            value={totalText}
            valueVariant="title"
          />
        </View>
        <Icon icon={ChevronUp} color="onSurfaceVariant" />
      </AppPressable>
      <Sheet
        isVisible={isSheetVisible}
        title={t('items.breakdown')}
        onClose={() => setIsSheetVisible(false)}
      >
        {summary}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  total: { flex: 1 },
});
