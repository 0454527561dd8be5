import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteButton from '../../../../components/buttons/DeleteButton';
import DoubleTapGuard from '../../../../components/buttons/DoubleTapGuard';
import FormSheet from '../../../../components/layout/FormSheet';
import { useItemForm } from '../../hooks/items/useItemForm';
import ItemFields from './ItemFields';
import LineTotal from './LineTotal';

/** Edits `lineItems` in turn. Return in the price field saves one and opens the next. */
export default function UnpricedItemsSheet({
  lineItems,
  onDeleteLineItem,
  onClose,
}) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const lineItem = lineItems[index];
  const isLast = index === lineItems.length - 1;
  const { form, saveLineItem } = useItemForm(lineItem);

  function openNextItem() {
    if (isLast) onClose();
    else setIndex(index + 1);
  }

  function saveAndContinue(values) {
    if (saveLineItem(values)) openNextItem();
  }

  function deleteAndContinue() {
    onDeleteLineItem(lineItem.id);
    openNextItem();
  }

  return (
    <FormSheet
      title={t('items.unpriced.title', {
        itemNumber: index + 1,
        itemCount: lineItems.length,
      })}
      form={form}
      headerActions={
        <DoubleTapGuard key={lineItem.id}>
          <DeleteButton onPress={deleteAndContinue} />
        </DoubleTapGuard>
      }
      summary={<LineTotal />}
      submitLabel={isLast ? t('common.done') : t('items.unpriced.next')}
      onSubmit={saveAndContinue}
      onClose={onClose}
    >
      <ItemFields
        lineItem={lineItem}
        priceInputProps={{
          onSubmitEditing: () => form.handleSubmit(saveAndContinue)(),
        }}
      />
    </FormSheet>
  );
}
