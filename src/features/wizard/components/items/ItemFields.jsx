import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DecimalField from '../../../../components/forms/DecimalField';
import FieldRow from '../../../../components/forms/FieldRow';
import MoneyField from '../../../../components/forms/MoneyField';
import PercentField from '../../../../components/forms/PercentField';
import TextField from '../../../../components/forms/TextField';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { formatDecimalInput } from '../../../../domain/decimalInput';
import { useDraftField } from '../../hooks/useDraftField';
import ItemSuggestions from '../library/ItemSuggestions';
import LastPriceChip from '../library/LastPriceChip';
import ItemOptions from './ItemOptions';

/** The fields of a `useItemForm(lineItem)` form. `priceInputProps` go to the unit price field. */
export default function ItemFields({ lineItem, priceInputProps }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currency = useDraftField('currency');
  const descriptionRef = useRef(null);
  const quantityRef = useRef(null);
  const unitPriceRef = useRef(null);
  const optionsRef = useRef(null);
  const [search, setSearch] = useState(null);
  const clearSearch = () => setSearch(null);
  const moneyInputFormat = formatter.getMoneyInputFormat(currency);
  const isNew = lineItem.description === '';
  const isUnpriced = !isNew && lineItem.unitPrice === 0;

  // The fields stay mounted from one line to the next, so that the keyboard stays open.
  useEffect(() => {
    if (isNew) descriptionRef.current.focus();
    else if (isUnpriced) unitPriceRef.current.focus();
  }, [isNew, isUnpriced, lineItem]);

  // Details written for another client must not reach the PDF unseen.
  function revealSuggestion({ details }) {
    if (details) optionsRef.current.expand();
    quantityRef.current.focus();
  }

  return (
    <>
      <TextField
        ref={descriptionRef}
        name="description"
        label={t('items.fields.description')}
        onChangeText={query => setSearch({ lineItemId: lineItem.id, query })}
      />
      <ItemSuggestions
        query={search?.lineItemId === lineItem.id ? search.query : ''}
        onFilled={revealSuggestion}
      />
      <FieldRow>
        <DecimalField
          ref={quantityRef}
          name="quantity"
          label={t('items.fields.quantity')}
          inputFormat={formatter.quantityInputFormat}
          onFocus={clearSearch}
        />
        <TextField
          name="unit"
          label={t('items.fields.unit')}
          placeholder={t('items.editor.unitPlaceholder')}
          autoCapitalize="none"
          onFocus={clearSearch}
        />
      </FieldRow>
      <FieldRow>
        <MoneyField
          ref={unitPriceRef}
          name="unitPrice"
          label={t('items.fields.unitPrice')}
          placeholder={formatDecimalInput('0', moneyInputFormat)}
          currency={currency}
          onFocus={clearSearch}
          {...priceInputProps}
        />
        <PercentField
          isLast
          name="discountPct"
          label={t('labels.discount')}
          onFocus={clearSearch}
        />
      </FieldRow>
      {isUnpriced && <LastPriceChip />}
      <ItemOptions key={lineItem.id} ref={optionsRef} lineItem={lineItem} />
    </>
  );
}
