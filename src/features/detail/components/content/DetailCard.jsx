import { StyleSheet } from 'react-native';
import Card from '../../../../components/layout/Card';
import { SPACING } from '../../../../theme/metrics';
import CardHeading from './CardHeading';

export default function DetailCard({ icon, title, children }) {
  return (
    <Card style={styles.card}>
      <CardHeading icon={icon} title={title} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
