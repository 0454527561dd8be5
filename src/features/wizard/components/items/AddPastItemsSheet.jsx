import { useSelector } from 'react-redux';
import { MAX_LINE_ITEM_COUNT } from '../../../../domain/limits';
import { insertLineItems } from '../../../../domain/lineItems';
import { selectDraftPricing } from '../../../../store/slices/draftSlice';
import { usePricingEditor } from '../../hooks/usePricingEditor';
import PastItemsSheet from '../library/PastItemsSheet';

export default function AddPastItemsSheet({ onClose }) {
  const { createLineItem, updatePricing } = usePricingEditor();
  const { currency, pricesIncludeTax, lineItems } =
    useSelector(selectDraftPricing);

  function addPastItems(pastItems) {
    const newLineItems = pastItems.map(pastItem =>
      createLineItem({ ...pastItem, unitPrice: pastItem.unitPrice ?? 0 }),
    );
    if (updatePricing(pricing => insertLineItems(pricing, newLineItems)))
      onClose();
  }

  return (
    <PastItemsSheet
      currency={currency}
      pricesIncludeTax={pricesIncludeTax}
      maxCount={MAX_LINE_ITEM_COUNT - lineItems.length}
      onAdd={addPastItems}
      onClose={onClose}
    />
  );
}
