import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/text/AppText';
import { SPACING } from '../../../theme/metrics';

/** `accessory` sits beside the title, and wraps under it when both do not fit. */
export default function StepHeading({ title, subtitle, accessory }) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {Boolean(subtitle) && (
        <AppText color="onSurfaceVariant">{subtitle}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
});
