import { useTranslation } from 'react-i18next';
import { useLabels } from '../../../components/proposal/useLabels';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useHistoryQuery } from '../../../hooks/useHistoryQuery';
import { useToday } from '../../../hooks/useToday';
import { loadHistoryOverview } from '../../../store/thunks/insightThunks';

/** Returns the texts of the summary card. Each is absent until it has loaded, or when it does not apply. */
export function useOverviewLabels(defaultCurrency) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { formatDisplayTotals } = useLabels();
  const today = useToday();
  const { data: overview } = useHistoryQuery(loadHistoryOverview, today);
  if (!overview) return { awaitingNotes: [] };

  const { awaiting, winRate, followUpCount } = overview;
  const {
    currency = defaultCurrency,
    displayTotals,
    otherCurrencyCount,
  } = awaiting;
  const [mainTotal, ...otherTotals] = displayTotals;
  return {
    awaiting: formatDisplayTotals([mainTotal], currency),
    awaitingNotes: [
      ...otherTotals.map(
        total => `+ ${formatDisplayTotals([total], currency)}`,
      ),
      otherCurrencyCount > 0 &&
        t('history.overview.otherCurrencies', { count: otherCurrencyCount }),
    ].filter(Boolean),
    winRate: winRate === null ? null : formatPercent(winRate),
    followUps:
      followUpCount === 0
        ? null
        : t('history.overview.followUps', { count: followUpCount }),
  };
}
