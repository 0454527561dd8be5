import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';
import AppPressable from '../../../../components/buttons/AppPressable';
import CardSegment from '../../../../components/layout/CardSegment';
import LineItemSummary from '../../../../components/proposal/LineItemSummary';
import { useLineItemTexts } from '../../../../components/proposal/useLineItemTexts';
import Icon from '../../../../components/text/Icon';
import { selectLineItem } from '../../../../store/selectors/itemSelectors';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../../../theme/metrics';
import { useDraftField } from '../../hooks/useDraftField';
import { SHEET_NAMES } from './sheetNames';

const OFFSETS_BY_ACTION = { moveUp: -1, moveDown: 1 };

function LineItemRow({
  lineItemId,
  rowIndex,
  isFirst,
  isLast,
  onMove,
  onOpenSheet,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const lineItem = useSelector(state => selectLineItem(state, lineItemId));
  // Not `selectDraftPricing`, whose result changes with every line.
  const pricing = {
    currency: useDraftField('currency'),
    taxName: useDraftField('taxName'),
    secondTaxName: useDraftField('secondTaxName'),
  };
  const { calculation, discount, note, amount } = useLineItemTexts(
    lineItem,
    pricing,
  );

  function moveByAction({ nativeEvent: { actionName } }) {
    onMove({ from: rowIndex, to: rowIndex + OFFSETS_BY_ACTION[actionName] });
  }

  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.row, isDragged && styles.dragged]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="onSurfaceVariant" />
      </Pressable>
      <AppPressable
        aria-label={[lineItem.description, calculation, discount, note, amount]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={[
          { name: 'moveUp', label: t('items.moveUp') },
          { name: 'moveDown', label: t('items.moveDown') },
        ]}
        onAccessibilityAction={moveByAction}
        onPress={() => onOpenSheet(SHEET_NAMES.ITEM_EDITOR, { lineItem })}
        onLongPress={startDrag}
        style={styles.content}
      >
        <LineItemSummary lineItem={lineItem} pricing={pricing} />
      </AppPressable>
      {!isLast && !isDragged && <View style={styles.divider} />}
    </CardSegment>
  );
}

export default memo(LineItemRow);

// Dragging must not change a row's height.
const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  dragged: {
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  handle: {
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.lg },
  divider: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
