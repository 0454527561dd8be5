import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/feedback/useConfirmation';
import { listUnpricedLineItems } from '../domain/lineItems';

const MAX_LISTED_ITEM_COUNT = 10;

/**
 * Returns `confirmUnpricedItems(lineItems)`, which resolves to whether they may be
 * shared. It asks instead of refusing, because a line can be free on purpose.
 */
export function useUnpricedConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return async function confirmUnpricedItems(lineItems) {
    const unpricedItems = listUnpricedLineItems(lineItems);
    if (unpricedItems.length === 0) return true;

    return requestConfirmation({
      title: t('items.unpriced.shareTitle'),
      message: t('items.unpriced.message', { count: unpricedItems.length }),
      listItems: unpricedItems
        .slice(0, MAX_LISTED_ITEM_COUNT)
        .map(({ description }) => description),
      confirmLabel: t('items.unpriced.shareAnyway'),
    });
  };
}
