import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLabels } from '../../../../components/proposal/useLabels';
import AmountText from '../../../../components/text/AmountText';
import AppText from '../../../../components/text/AppText';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { calculateTypedLineTotal } from '../../../../domain/schemas/lineItemSchema';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { useDraftField } from '../../hooks/useDraftField';

/** The amount of the line in the enclosing item form, as it is typed. */
export default function LineTotal() {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const labels = useLabels();
  const currency = useDraftField('currency');
  const [quantity, unitPrice, discountPct, billingPeriod] = useWatch({
    name: ['quantity', 'unitPrice', 'discountPct', 'billingPeriod'],
  });
  const total = calculateTypedLineTotal(
    { quantity, unitPrice, discountPct },
    currency,
    formatter,
  );
  const netText = total
    ? labels.formatAmount(total.net, currency, billingPeriod)
    : '–';

  return (
    <View
      accessible
      aria-label={`${t('items.editor.lineTotal')}, ${netText}`}
      style={styles.row}
    >
      <AppText color="onSurfaceVariant" style={styles.label}>
        {t('items.editor.lineTotal')}
      </AppText>
      {total && total.gross > total.net && (
        <AmountText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.gross}
        >
          {labels.formatAmount(total.gross, currency)}
        </AmountText>
      )}
      <AmountText variant="heading">{netText}</AmountText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  label: { flexGrow: 1 },
  gross: { textDecorationLine: 'line-through' },
}));
