import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../contexts/FormatterContext';

/** Returns `formatMonthLabel(month)`: "November 2026: won £9,000.00, lost £0.00". */
export function useMonthLabel(currency) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();

  return function formatMonthLabel({ startDate, wonAmount, lostAmount }) {
    return t('insights.chart.month', {
      month: formatDate(startDate, 'LLLL yyyy'),
      won: formatMoney(wonAmount, currency),
      lost: formatMoney(lostAmount, currency),
    });
  };
}
