import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/feedback/EmptyState';
import ErrorState from '../../../components/feedback/ErrorState';
import LoadingState from '../../../components/feedback/LoadingState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import { PERIOD_MONTH_COUNTS } from '../../../domain/insights';
import { useHistoryQuery } from '../../../hooks/useHistoryQuery';
import { loadInsights } from '../../../store/thunks/insightThunks';
import FollowUpList from '../components/FollowUpList';
import InsightFilters from '../components/InsightFilters';
import PeriodFigures from '../components/PeriodFigures';

export default function InsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const [monthCount, setMonthCount] = useState(PERIOD_MONTH_COUNTS[0]);
  const [currency, setCurrency] = useState(null);
  const {
    data: insights,
    error,
    retry,
  } = useHistoryQuery(
    loadInsights,
    useMemo(() => ({ monthCount, currency }), [monthCount, currency]),
  );
  const isLoaded = insights !== undefined;

  return (
    <Screen title={t('insights.title')} onBack={navigation.goBack}>
      <ScrollBody>
        {error && (
          <ErrorState
            title={t('insights.error.title')}
            message={t('insights.error.message')}
            onRetry={retry}
          />
        )}
        {!error && !isLoaded && <LoadingState />}
        {insights === null && (
          <EmptyState
            icon={ChartColumn}
            title={t('insights.empty.title')}
            message={t('insights.empty.message')}
          />
        )}
        {insights && (
          <>
            <InsightFilters
              monthCount={monthCount}
              onChangeMonthCount={setMonthCount}
              currency={insights.currency}
              currencies={insights.currencies}
              onChangeCurrency={setCurrency}
            />
            <PeriodFigures insights={insights} />
          </>
        )}
        {isLoaded && <FollowUpList />}
      </ScrollBody>
    </Screen>
  );
}
