import { memo } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import Divider from '../../../../components/layout/Divider';
import { useScrollOverflow } from '../../../../components/layout/useScrollOverflow';
import { ROW_TYPES } from '../../../../domain/itemRows';
import { SPACING } from '../../../../theme/metrics';
import { useDropFallback } from '../../hooks/items/useDropFallback';
import { useItemReorder } from '../../hooks/items/useItemReorder';
import { useScrollOnAppend } from '../../hooks/items/useScrollOnAppend';
import DiscountRow from './DiscountRow';
import ItemsHeader from './ItemsHeader';
import LineItemRow from './LineItemRow';
import SectionRow from './SectionRow';

// The library's default makes the dragged row translucent.
const DRAG_ANIMATIONS = { opacity: 1 };

// In viewport heights. Inserting or deleting a line renders every mounted row after it,
// but a dragged row is unmounted once its original position leaves the window.
const IDLE_WINDOW_SIZE = 5;
const DRAG_WINDOW_SIZE = 21;

/** `rows` is the result of `buildItemRows`. */
function ItemList({ rows, onAddItem, onOpenSheet }) {
  const { panGesture, hasDragStarted, handleDragChange, moveRow } =
    useItemReorder(rows.length);
  const dropProps = useDropFallback(moveRow);
  const scrollProps = useScrollOnAppend(rows);
  const [isOverflowing, updateHeights] = useScrollOverflow();

  function handleContentSizeChange(contentWidth, contentHeight) {
    updateHeights({ contentHeight });
    scrollProps.onContentSizeChange(contentWidth, contentHeight);
  }

  function renderRow({ item: row, index }) {
    if (row.type === ROW_TYPES.SECTION) {
      return (
        <SectionRow
          sectionId={row.id}
          isEmpty={row.isEmpty}
          onAddItem={onAddItem}
          onOpenSheet={onOpenSheet}
        />
      );
    }
    return (
      <LineItemRow
        lineItemId={row.id}
        rowIndex={index}
        isFirst={row.isFirst}
        isLast={row.isLast}
        onMove={moveRow}
        onOpenSheet={onOpenSheet}
      />
    );
  }

  return (
    <>
      <ReorderableList
        data={rows}
        renderItem={renderRow}
        windowSize={hasDragStarted ? DRAG_WINDOW_SIZE : IDLE_WINDOW_SIZE}
        ListHeaderComponent={<ItemsHeader onOpenSheet={onOpenSheet} />}
        ListHeaderComponentStyle={
          rows[0].type === ROW_TYPES.LINE_ITEM && styles.headerAboveCard
        }
        ListFooterComponent={<DiscountRow onOpenSheet={onOpenSheet} />}
        cellAnimations={DRAG_ANIMATIONS}
        panGesture={panGesture}
        shouldUpdateActiveItem
        onDragStart={handleDragChange}
        onIndexChange={handleDragChange}
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        {...dropProps}
        {...scrollProps}
        onContentSizeChange={handleContentSizeChange}
        onLayout={({ nativeEvent: { layout } }) =>
          updateHeights({ viewportHeight: layout.height })
        }
      />
      <Divider color={isOverflowing ? 'divider' : 'background'} />
    </>
  );
}

export default memo(ItemList);

const styles = StyleSheet.create({
  // A short list leaves the buttons under its last row, and a long one keeps them on screen.
  list: { flexGrow: 0 },
  content: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  headerAboveCard: { paddingBottom: SPACING.md },
});
