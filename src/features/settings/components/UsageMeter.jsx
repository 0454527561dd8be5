import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/text/AppText';
import { FREE_LIMITS } from '../../../domain/limits';
import { selectRecordCount } from '../../../store/selectors/freeLimitSelectors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

/** `recordType` is a key of FREE_LIMITS. */
export default function UsageMeter({ recordType, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const usedCount = useSelector(state => selectRecordCount(state, recordType));
  const limit = FREE_LIMITS[recordType];
  const usedPercent = Math.min(usedCount / limit, 1) * 100;
  const usageText =
    usedCount > limit
      ? t('settings.plan.usageOverLimit', { usedCount, limit })
      : t('settings.plan.usage', { usedCount, limit });

  return (
    <View accessible aria-label={`${label}, ${usageText}`} style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="caption" color="onSummaryVariant">
          {label}
        </AppText>
        <AppText variant="label" color="onSummary">
          {usageText}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${usedPercent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.summaryDivider },
  fill: {
    height: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
