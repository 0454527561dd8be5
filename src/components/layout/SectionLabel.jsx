import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AmountText from '../text/AmountText';
import AppText from '../text/AppText';

export default function SectionLabel({ title, value, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        variant="overline"
        color="onSurfaceVariant"
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(value) && (
        <AmountText variant="badge" color="onSurfaceVariant">
          {value}
        </AmountText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
