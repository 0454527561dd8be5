import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import CardSegment from './CardSegment';
import Divider from './Divider';
import RecyclerList from './RecyclerList';
import SectionLabel from './SectionLabel';

const getRecordId = record => record.id;

/** A virtualized ListGroup: each row draws its part of the card. */
export default function CardList({
  title,
  records,
  renderRow,
  bottomPadding,
  ...listProps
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
      data={records}
      renderItem={renderItem}
      keyExtractor={getRecordId}
      ListHeaderComponent={
        title && <SectionLabel title={title} style={styles.title} />
      }
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg },
});
