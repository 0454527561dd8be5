import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AmountText from '../text/AmountText';
import AppText from '../text/AppText';

/** A label and a formatted amount, which moves to its own line when both do not fit. */
export default function AmountRow({
  label,
  value,
  isTotal,
  valueVariant = isTotal ? 'bodyStrong' : 'bodyMedium',
}) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'onSurface' : 'onSurfaceVariant'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AmountText variant={valueVariant} align="right" style={styles.value}>
        {value}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1 },
});
