import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../../components/layout/Card';
import ListRow from '../../../../components/layout/ListRow';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { isRecurringOnly } from '../../../../domain/totals';
import {
  selectDraftPricing,
  selectDraftTotals,
} from '../../../../store/slices/draftSlice';
import { SPACING } from '../../../../theme/metrics';
import { SHEET_NAMES } from './sheetNames';

/** The overall discount as it was entered. Later edits can leave it above the subtotal. */
export default function DiscountRow({ onOpenSheet }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency, overallDiscountPct, overallDiscountAmount } =
    useSelector(selectDraftPricing);
  const totals = useSelector(selectDraftTotals);
  const hasDiscount = Boolean(overallDiscountPct || overallDiscountAmount);
  if (!hasDiscount || isRecurringOnly(totals)) return null;

  const isAboveSubtotal = overallDiscountAmount > totals.subtotal;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={Percent}
        title={t('items.discount.title')}
        subtitle={isAboveSubtotal && t('items.discount.aboveSubtotal')}
        value={
          overallDiscountPct
            ? formatter.formatPercent(overallDiscountPct)
            : formatter.formatMoney(overallDiscountAmount, currency)
        }
        isDestructive={isAboveSubtotal}
        onPress={() => onOpenSheet(SHEET_NAMES.DISCOUNT)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: SPACING.md,
    paddingVertical: SPACING.xxs,
  },
});
