import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import Card from './Card';
import Divider from './Divider';
import SectionLabel from './SectionLabel';

/** A card with a divider between its direct children. */
export default function ListGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {Boolean(title) && <SectionLabel title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { paddingVertical: 0 },
});
