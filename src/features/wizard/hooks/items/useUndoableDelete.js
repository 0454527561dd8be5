import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../../components/feedback/toasts';
import {
  findLineItemIndex,
  insertLineItems,
  removeLineItem,
} from '../../../../domain/lineItems';
import { removeSection, restoreSection } from '../../../../domain/sections';
import { useDraftField } from '../useDraftField';
import { usePricingEditor } from './usePricingEditor';

/** Returns `{ deleteLineItem(id), deleteSection(id) }`. Each offers Undo while the caller is mounted. */
export function useUndoableDelete() {
  const { t } = useTranslation();
  const { getPricing, updatePricing } = usePricingEditor();
  const currency = useDraftField('currency');
  const pricesIncludeTax = useDraftField('pricesIncludeTax');
  const hideToastRef = useRef(null);

  // A deleted price is valid only in this draft, currency and tax mode.
  useEffect(() => () => hideToastRef.current?.(), [currency, pricesIncludeTax]);

  function offerUndo(message, getUndoChanges) {
    hideToastRef.current = showSuccessToast(message, {
      label: t('common.undo'),
      onPress: () => updatePricing(getUndoChanges),
    });
  }

  function deleteLineItem(lineItemId) {
    const previousPricing = getPricing();
    const index = findLineItemIndex(previousPricing, lineItemId);
    updatePricing(pricing => removeLineItem(pricing, lineItemId));
    offerUndo(t('items.deleted'), pricing =>
      insertLineItems(pricing, [previousPricing.lineItems[index]], index),
    );
  }

  function deleteSection(sectionId) {
    const previousPricing = getPricing();
    updatePricing(pricing => removeSection(pricing, sectionId));
    offerUndo(t('items.section.deleted'), pricing =>
      restoreSection(pricing, previousPricing, sectionId),
    );
  }

  return { deleteLineItem, deleteSection };
}
