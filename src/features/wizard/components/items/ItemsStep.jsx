import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import EmptyState from '../../../../components/feedback/EmptyState';
import ScrollBody from '../../../../components/layout/ScrollBody';
import { selectItemRows } from '../../../../store/selectors/itemSelectors';
import { SPACING } from '../../../../theme/metrics';
import { useItemSheets } from '../../hooks/items/useItemSheets';
import ActiveSheet from './ActiveSheet';
import ItemList from './ItemList';
import ItemsHeader from './ItemsHeader';
import ListActions from './ListActions';

function areRowsEqual(rows, otherRows) {
  return (
    rows.length === otherRows.length &&
    rows.every((row, index) => shallowEqual(row, otherRows[index]))
  );
}

export default function ItemsStep() {
  const { t } = useTranslation();
  const rows = useSelector(selectItemRows, areRowsEqual);
  const { activeSheet, openSheet, openNewItem, closeSheet } = useItemSheets();
  const handlers = { onAddItem: openNewItem, onOpenSheet: openSheet };

  return (
    <>
      {rows.length === 0 ? (
        <ScrollBody>
          <ItemsHeader onOpenSheet={openSheet} />
          <EmptyState
            icon={ReceiptText}
            title={t('items.empty.title')}
            message={t('items.empty.message')}
          >
            <ListActions {...handlers} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <>
          <ItemList rows={rows} {...handlers} />
          <ListActions
            variant="secondary"
            style={styles.actions}
            {...handlers}
          />
        </>
      )}
      <ActiveSheet sheet={activeSheet} onClose={closeSheet} {...handlers} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
});
