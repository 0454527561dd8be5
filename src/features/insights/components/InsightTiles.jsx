import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import AmountText from '../../../components/text/AmountText';
import AppText from '../../../components/text/AppText';
import { useFormatter } from '../../../contexts/FormatterContext';
import { SPACING } from '../../../theme/metrics';

export default function InsightTiles({ insights }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const { currency, winRate, averageWonAmount, averageDecisionDays } = insights;
  const tiles = [
    { label: t('insights.winRate'), value: formatPercent(winRate) },
    {
      label: t('insights.averageWon'),
      value:
        averageWonAmount === null
          ? '–'
          : formatMoney(averageWonAmount, currency),
    },
    {
      label: t('insights.decisionTime'),
      value:
        averageDecisionDays === 0
          ? t('insights.underOneDay')
          : t('insights.days', { count: averageDecisionDays }),
    },
  ];

  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={styles.tile}
        >
          <AppText variant="footnote" color="onSurfaceVariant">
            {label}
          </AppText>
          <AmountText variant="heading">{value}</AmountText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    maxWidth: '100%',
    gap: SPACING.xxs,
    padding: SPACING.md,
  },
});
