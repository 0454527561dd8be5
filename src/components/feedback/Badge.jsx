import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../text/AppText';

export default function Badge({ label, tone = 'accent' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
