import { View } from 'react-native';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import AmountText from '../../../components/text/AmountText';
import AppText from '../../../components/text/AppText';
import { useFormatter } from '../../../contexts/FormatterContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../../theme/metrics';

/** Takes the place of a footer's button. `progress` runs from 0 to 1. */
export default function TaskProgress({ label, progress }) {
  const styles = useStyles();
  const { formatPercent } = useFormatter();
  const percent = Math.round(progress * 100);
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="bodyMedium" style={styles.label}>
          {label}
        </AppText>
        <AmountText color="onSurfaceVariant">
          {formatPercent(percent)}
        </AmountText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  labels: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  fill: {
    minWidth: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
