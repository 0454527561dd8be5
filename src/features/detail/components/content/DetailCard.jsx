import { StyleSheet } from 'react-native';
import Card from '../../../../components/layout/Card';
import Divider from '../../../../components/layout/Divider';
import { SPACING } from '../../../../theme/metrics';
import CardHeading from './CardHeading';

export default function DetailCard({ icon, title, children }) {
  return (
    <Card style={styles.card}>
      <CardHeading icon={icon} title={title} />
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
