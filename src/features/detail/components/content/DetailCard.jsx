import { StyleSheet, View } from 'react-native';
import Card from '../../../../components/layout/Card';
import IconTile from '../../../../components/layout/IconTile';
import AppText from '../../../../components/text/AppText';
import { SPACING } from '../../../../theme/metrics';

export default function DetailCard({ icon, title, style, children }) {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
