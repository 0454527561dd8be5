import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/buttons/Button';
import Notice from '../../../../components/feedback/Notice';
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
  const { list, toSuggestion, getRowProps } = usePastItems(
    currency,
    pricesIncludeTax,
  );
  const [checkedRecords, setCheckedRecords] = useState([]);
  const count = checkedRecords.length;
  const isAtLimit = count >= maxCount;

  function renderRow(record) {
    const otherRecords = checkedRecords.filter(
      ({ matchKey }) => matchKey !== record.matchKey,
    );
    const isChecked = otherRecords.length < count;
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
          count > 0
            ? t('library.pastItems.add', { count })
            : t('library.pastItems.select')
        }
        isDisabled={count === 0}
        onPress={() => onAdd(checkedRecords.map(toSuggestion))}
      />
    </>
  );

  return (
    <Sheet
      hasList
      title={t('library.pastItems.title')}
      footer={list.records.length > 0 && footer}
      onClose={onClose}
    >
      <LibraryList listName="lineItems" list={list} renderRow={renderRow} />
    </Sheet>
  );
}
