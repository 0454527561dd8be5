import { useFormContext } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { formatAmountInput } from '../../../../domain/schemas/lineItemSchema';
import { selectDraftPricing } from '../../../../store/slices/draftSlice';
import ItemSuggestions from '../library/ItemSuggestions';

/** Offers the past items that match `query`, and fills the enclosing item form with the chosen one. */
export default function DescriptionSuggestions({ query, onFilled }) {
  const formatter = useFormatter();
  const { setValue } = useFormContext();
  const { currency, pricesIncludeTax } = useSelector(selectDraftPricing);

  function setField(name, value) {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function fillForm({ description, details, unit, billingPeriod, unitPrice }) {
    setField('description', description);
    setField('details', details ?? '');
    setField('unit', unit ?? '');
    setField('billingPeriod', billingPeriod);
    if (unitPrice !== null) {
      setField('unitPrice', formatAmountInput(unitPrice, currency, formatter));
    }
    onFilled();
  }

  return (
    <ItemSuggestions
      query={query}
      currency={currency}
      pricesIncludeTax={pricesIncludeTax}
      onSelect={fillForm}
    />
  );
}
