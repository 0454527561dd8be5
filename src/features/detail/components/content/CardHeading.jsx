import { StyleSheet, View } from 'react-native';
import IconTile from '../../../../components/layout/IconTile';
import AppText from '../../../../components/text/AppText';
import { SPACING } from '../../../../theme/metrics';

export default function CardHeading({ icon, title, subtitle }) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
