import { useFormContext } from 'react-hook-form';
import ListGroup from '../../../../components/layout/ListGroup';
import ListRow from '../../../../components/layout/ListRow';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { formatAmountInput } from '../../../../domain/schemas/lineItemSchema';
import { useDraftField } from '../../hooks/useDraftField';
import { usePastItems } from '../../hooks/library/usePastItems';
import { useSuggestions } from '../../hooks/library/useSuggestions';

/** Offers the past items that match a non-blank `query`, and fills the enclosing item form with the chosen one. */
export default function ItemSuggestions({ query, onFilled }) {
  const formatter = useFormatter();
  const { setValue } = useFormContext();
  const currency = useDraftField('currency');
  const { list, toSuggestion, getRowProps } = usePastItems();
  const records = useSuggestions('lineItems', list.records, query);
  if (query.trim() === '' || records.length === 0) return null;

  function setField(name, value) {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function fillForm(suggestion) {
    const { description, details, unit, billingPeriod, unitPrice } = suggestion;
    setField('description', description);
    setField('details', details ?? '');
    setField('unit', unit ?? '');
    setField('billingPeriod', billingPeriod);
    if (unitPrice !== null)
      setField('unitPrice', formatAmountInput(unitPrice, currency, formatter));
    onFilled(suggestion);
  }

  return (
    <ListGroup>
      {records.map(record => (
        <ListRow
          key={record.id}
          {...getRowProps(record)}
          trailing={null}
          onPress={() => fillForm(toSuggestion(record))}
        />
      ))}
    </ListGroup>
  );
}
