import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Divider from '../../../components/layout/Divider';
import SummaryCard from '../../../components/layout/SummaryCard';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import AmountText from '../../../components/text/AmountText';
import AppText from '../../../components/text/AppText';
import Icon from '../../../components/text/Icon';
import { ROUTES } from '../../../constants/routeNames';
import { SPACING } from '../../../theme/metrics';
import { useOverviewLabels } from '../hooks/useOverviewLabels';

// The window width at which the two figures fit side by side at full size.
const FULL_SIZE_WIDTH = 375;
const MAX_INLINE_AMOUNT_LENGTH = 16;

/** `defaultCurrency` is the currency of the zero that shows while nothing awaits a reply. */
export default function HistoryOverviewCard({ defaultCurrency }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const figureVariant = useIsNarrow(FULL_SIZE_WIDTH) ? 'title' : 'largeTitle';
  const { awaiting, awaitingNotes, winRate, followUps } =
    useOverviewLabels(defaultCurrency);
  const isStacked =
    useIsNarrow() || awaiting?.length > MAX_INLINE_AMOUNT_LENGTH;
  const accessibleName = [
    t('insights.title'),
    awaiting && `${t('history.overview.awaiting')} ${awaiting}`,
    ...awaitingNotes,
    winRate && `${t('insights.winRate')} ${winRate}`,
    followUps,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <SummaryCard
      aria-label={accessibleName}
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.INSIGHTS)}
    >
      <View style={[styles.row, !isStacked && styles.centered]}>
        <View style={[styles.figures, !isStacked && styles.columns]}>
          <View style={!isStacked && styles.mainColumn}>
            <AppText variant="overline" color="onSummaryVariant">
              {t('history.overview.awaiting')}
            </AppText>
            <AmountText variant={figureVariant} color="onSummary">
              {awaiting ?? '–'}
            </AmountText>
            {awaitingNotes.map(note => (
              <AppText key={note} variant="caption" color="onSummaryVariant">
                {note}
              </AppText>
            ))}
          </View>
          <Divider isVertical={!isStacked} color="summaryDivider" />
          <View>
            <AppText variant="overline" color="onSummaryVariant">
              {t('insights.winRate')}
            </AppText>
            <AmountText variant={figureVariant} color="summaryFigure">
              {winRate ?? '–'}
            </AmountText>
          </View>
        </View>
        <Icon icon={ChevronRight} size="sm" color="onSummaryVariant" />
      </View>
      {/* Never empty, so that the list does not move when the figures load. */}
      <AppText variant="label" color="summaryFigure">
        {followUps ?? t('insights.open')}
      </AppText>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm, marginRight: -SPACING.xs },
  centered: { alignItems: 'center' },
  figures: { flex: 1, gap: SPACING.md },
  columns: { flexDirection: 'row' },
  mainColumn: { flex: 1 },
});
