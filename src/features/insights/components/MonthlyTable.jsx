import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import AmountText from '../../../components/text/AmountText';
import AppText from '../../../components/text/AppText';
import { useFormatter } from '../../../contexts/FormatterContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';
import { useMonthLabel } from '../hooks/useMonthLabel';
import { CHART_SERIES } from '../utils/chartSeries';

/** The chart's figures as text, latest month first. */
export default function MonthlyTable({ months, currency }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatMoney } = useFormatter();
  const formatMonthLabel = useMonthLabel(currency);
  const isNarrow = useIsNarrow();
  const amountStyle = [styles.amount, isNarrow && styles.halfWidth];

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.month} />
        {CHART_SERIES.map(({ field, labelKey }) => (
          <AppText
            key={field}
            variant="badge"
            color="onSurfaceVariant"
            align="right"
            style={amountStyle}
          >
            {t(labelKey)}
          </AppText>
        ))}
      </View>
      {[...months].reverse().map(month => (
        <View
          key={month.startDate}
          accessible
          aria-label={formatMonthLabel(month)}
          style={styles.row}
        >
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            style={[styles.month, isNarrow && styles.fullWidth]}
          >
            {formatDate(month.startDate, 'LLL yyyy')}
          </AppText>
          {CHART_SERIES.map(({ field }) => (
            <AmountText
              key={field}
              variant={month[field] > 0 ? 'label' : 'caption'}
              color={month[field] > 0 ? 'onSurface' : 'onSurfaceVariant'}
              align="right"
              style={amountStyle}
            >
              {formatMoney(month[field], currency)}
            </AmountText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  month: { flexGrow: 1 },
  amount: { minWidth: '36%', paddingLeft: SPACING.sm },
  fullWidth: { minWidth: '100%' },
  halfWidth: { minWidth: '50%' },
}));
