import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import Divider from '../layout/Divider';
import RecyclerList from '../layout/RecyclerList';
import SectionLabel from '../layout/SectionLabel';

const getRecordId = record => record.id;

/** A virtualized ListGroup: each row draws its part of the card. */
export default function CardList({
  ref,
  title,
  records,
  renderRow,
  bottomPadding,
}) {
  const styles = useStyles();

  const renderItem = ({ item, index }) => (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === records.length - 1 && styles.lastRow,
      ]}
    >
      {index > 0 && <Divider />}
      {renderRow(item)}
    </View>
  );

  return (
    <RecyclerList
      ref={ref}
      data={records}
      renderItem={renderItem}
      keyExtractor={getRecordId}
      ListHeaderComponent={<SectionLabel title={title} style={styles.title} />}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  title: { paddingBottom: SPACING.sm },
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
