import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/buttons/Button';
import Notice from '../../../../components/feedback/Notice';
import { useDiscardConfirmation } from '../../../../components/feedback/useDiscardConfirmation';
import CheckboxRow from '../../../../components/forms/CheckboxRow';
import Sheet from '../../../../components/layout/Sheet';
import LibraryList from '../../../../components/library/LibraryList';
import { MAX_LINE_ITEM_COUNT } from '../../../../domain/limits';
import { usePastItems } from '../../hooks/usePastItems';

/** Passes up to `maxCount` past items to `onAdd`, in the order in which they were checked. */
export default function PastItemsSheet({
  currency,
  pricesIncludeTax,
  maxCount,
  onAdd,
  onClose,
}) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { list, toSuggestion, getRowProps } = usePastItems(
    currency,
    pricesIncludeTax,
  );
  const [checkedRecords, setCheckedRecords] = useState([]);
  const checkedCount = checkedRecords.length;
  const isAtLimit = checkedCount >= maxCount;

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
          message={t('library.pastItems.limit', {
            maxCount: MAX_LINE_ITEM_COUNT,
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
        onPress={() => onAdd(checkedRecords.map(toSuggestion))}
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
