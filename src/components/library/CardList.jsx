import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import CardSegment from '../layout/CardSegment';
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
  const renderItem = ({ item, index }) => (
    <CardSegment
      isFirst={index === 0}
      isLast={index === records.length - 1}
      style={styles.row}
    >
      {index > 0 && <Divider />}
      {renderRow(item)}
    </CardSegment>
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

const styles = StyleSheet.create({
  title: { paddingBottom: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg },
});
