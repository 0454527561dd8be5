import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../components/buttons/Button';
import Notice from '../../../../components/feedback/Notice';
import { useDiscardConfirmation } from '../../../../components/feedback/useDiscardConfirmation';
import CheckboxRow from '../../../../components/forms/CheckboxRow';
import Sheet from '../../../../components/layout/Sheet';
import LibraryList from '../../../../components/library/LibraryList';
import { MAX_LINE_ITEM_COUNT } from '../../../../domain/limits';
import { insertLineItems } from '../../../../domain/lineItems';
import { selectLineItemCount } from '../../../../store/selectors/itemSelectors';
import { usePastItems } from '../../hooks/library/usePastItems';
import { usePricingEditor } from '../../hooks/items/usePricingEditor';

/** Adds past items to the draft, in the order in which they were checked. */
export default function PastItemsSheet({ onClose }) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { createLineItem, updatePricing } = usePricingEditor();
  const { list, toSuggestion, getRowProps } = usePastItems();
  const lineItemCount = useSelector(selectLineItemCount);
  const [checkedRecords, setCheckedRecords] = useState([]);
  const checkedCount = checkedRecords.length;
  const isAtLimit = lineItemCount + checkedCount >= MAX_LINE_ITEM_COUNT;

  function addCheckedItems() {
    const lineItems = checkedRecords
      .map(toSuggestion)
      .map(fields =>
        createLineItem({ ...fields, unitPrice: fields.unitPrice ?? 0 }),
      );
    if (updatePricing(pricing => insertLineItems(pricing, lineItems)))
      onClose();
  }

  async function requestClose() {
    if (checkedCount === 0 || (await confirmDiscard())) onClose();
  }

  function renderRow(record) {
    const otherRecords = checkedRecords.filter(
      ({ matchKey }) => matchKey !== record.matchKey,
    );
    const isChecked = otherRecords.length < checkedCount;
    return (
      <CheckboxRow
        {...getRowProps(record)}
        isChecked={isChecked}
        isDisabled={isAtLimit && !isChecked}
        onChange={() =>
          setCheckedRecords(
            isChecked ? otherRecords : [...otherRecords, record],
          )
        }
      />
    );
  }

  const footer = (
    <>
      {isAtLimit && (
        <Notice
          tone="warning"
          message={t('validation.tooManyLineItems', {
            max: MAX_LINE_ITEM_COUNT,
          })}
        />
      )}
      <Button
        label={
          checkedCount > 0
            ? t('library.pastItems.add', { count: checkedCount })
            : t('library.pastItems.select')
        }
        isDisabled={checkedCount === 0}
        onPress={addCheckedItems}
      />
    </>
  );

  return (
    <Sheet
      hasList
      title={t('library.pastItems.title')}
      footer={list.records.length > 0 && footer}
      onClose={requestClose}
    >
      <LibraryList listName="lineItems" list={list} renderRow={renderRow} />
    </Sheet>
  );
}
