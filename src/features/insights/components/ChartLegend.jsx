import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/text/AppText';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { CHART_SERIES } from '../utils/chartSeries';

export default function ChartLegend() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {CHART_SERIES.map(({ field, labelKey, color }) => (
        <View key={field} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <AppText variant="footnote" color="onSurfaceVariant">
            {t(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
