import { StyleSheet, View } from 'react-native';
import IconTile from '../../../../components/layout/IconTile';
import AppText from '../../../../components/text/AppText';
import { SPACING } from '../../../../theme/metrics';

export default function CardHeading({ icon, title }) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
