import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../components/buttons/Button';
import DeleteButton from '../../../../components/buttons/DeleteButton';
import DoubleTapGuard from '../../../../components/buttons/DoubleTapGuard';
import IconButton from '../../../../components/buttons/IconButton';
import { showSuccessToast } from '../../../../components/feedback/toasts';
import FormSheet from '../../../../components/layout/FormSheet';
import {
  findLineItemIndex,
  insertLineItems,
} from '../../../../domain/lineItems';
import {
  selectLineItem,
  selectLineItemCount,
} from '../../../../store/selectors/itemSelectors';
import { useItemForm } from '../../hooks/items/useItemForm';
import { usePricingEditor } from '../../hooks/items/usePricingEditor';
import ItemFields from './ItemFields';
import LineTotal from './LineTotal';
import { SHEET_NAMES } from './sheetNames';

/** Edits `lineItem`, and adds it to the draft if it is not there yet. */
export default function ItemEditorSheet({
  lineItem,
  onAddItem,
  onDeleteLineItem,
  onOpenSheet,
  onClose,
}) {
  const { t } = useTranslation();
  const { createLineItem, updatePricing } = usePricingEditor();
  const { form, saveLineItem } = useItemForm(lineItem);
  const isNew = useSelector(state => !selectLineItem(state, lineItem.id));
  const lineItemCount = useSelector(selectLineItemCount);

  function saveAndClose(values) {
    if (saveLineItem(values)) onClose();
  }

  function saveAndAddItem(values) {
    if (saveLineItem(values)) onAddItem({ sectionId: values.sectionId });
  }

  function saveAndEditCopy(values) {
    const original = saveLineItem(values);
    if (!original) return;
    const copy = createLineItem(original);
    const isInserted = updatePricing(pricing =>
      insertLineItems(
        pricing,
        [copy],
        findLineItemIndex(pricing, original.id) + 1,
      ),
    );
    if (!isInserted) return;
    onOpenSheet(SHEET_NAMES.ITEM_EDITOR, { lineItem: copy });
    showSuccessToast(t('items.duplicated'));
  }

  function deleteAndClose() {
    onClose();
    onDeleteLineItem(lineItem.id);
  }

  return (
    <FormSheet
      closesIfUnchanged
      title={
        isNew
          ? t('items.editor.newTitle', { itemNumber: lineItemCount + 1 })
          : t('items.editor.editTitle')
      }
      form={form}
      headerActions={
        !isNew && (
          <>
            <DoubleTapGuard key={lineItem.id}>
              <IconButton
                icon={Copy}
                label={t('common.duplicate')}
                onPress={() => form.handleSubmit(saveAndEditCopy)()}
              />
            </DoubleTapGuard>
            <DeleteButton onPress={deleteAndClose} />
          </>
        )
      }
      summary={<LineTotal />}
      secondaryButton={
        <Button
          variant="secondary"
          label={t('items.editor.addAnother')}
          onPress={() => form.handleSubmit(saveAndAddItem)()}
        />
      }
      submitLabel={t('common.done')}
      onSubmit={saveAndClose}
      onClose={onClose}
    >
      <ItemFields lineItem={lineItem} />
    </FormSheet>
  );
}
