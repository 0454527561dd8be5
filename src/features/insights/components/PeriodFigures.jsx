import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/feedback/EmptyState';
import Notice from '../../../components/feedback/Notice';
import { useLabels } from '../../../components/proposal/useLabels';
import AppText from '../../../components/text/AppText';
import InsightTiles from './InsightTiles';
import WonValueCard from './WonValueCard';

export default function PeriodFigures({ insights }) {
  const { t } = useTranslation();
  const { formatDisplayTotals } = useLabels();
  const { currency, recurringOnly, decidedCount } = insights;

  if (decidedCount === 0) {
    return (
      <EmptyState
        icon={CalendarSearch}
        title={t('insights.emptyPeriod.title')}
        message={t('insights.emptyPeriod.message')}
      />
    );
  }

  return (
    <>
      <WonValueCard insights={insights} />
      <InsightTiles insights={insights} />
      <AppText variant="footnote" color="onSurfaceVariant" align="center">
        {t('insights.basis', { count: decidedCount, currency })}
      </AppText>
      {recurringOnly.proposalCount > 0 && (
        <Notice
          tone="neutral"
          icon={Repeat}
          message={t('insights.recurringOnly', {
            count: recurringOnly.proposalCount,
            amount: formatDisplayTotals(recurringOnly.displayTotals, currency),
          })}
        />
      )}
    </>
  );
}
