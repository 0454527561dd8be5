import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useIsNarrow } from '../layout/useIsNarrow';
import AmountText from '../text/AmountText';
import AppText from '../text/AppText';

// In points at the default text size. Fits the longest word, "Zwischensumme".
const MIN_LABEL_WIDTH = 124;

/** A label and a formatted amount. A long label wraps; an amount that still does not fit moves to its own line. */
export default function AmountRow({
  label,
  value,
  isTotal,
  valueVariant = isTotal ? 'bodyStrong' : 'bodyMedium',
}) {
  const { fontScale } = useWindowDimensions();
  const canWrapLabel = !useIsNarrow() && !isTotal;
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'onSurface' : 'onSurfaceVariant'}
        style={[
          styles.label,
          canWrapLabel && { flexBasis: MIN_LABEL_WIDTH * fontScale },
        ]}
      >
        {label}
      </AppText>
      <AmountText variant={valueVariant} align="right">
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
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  label: { maxWidth: '100%', flexGrow: 1 },
});
