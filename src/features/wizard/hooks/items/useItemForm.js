import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { upsertLineItem } from '../../../../domain/lineItems';
import {
  createLineItemSchema,
  toLineItem,
  toLineItemFormValues,
} from '../../../../domain/schemas/lineItemSchema';
import { useDraftField } from '../useDraftField';
import { usePricingEditor } from './usePricingEditor';

/** Returns `{ form, saveLineItem }`. The form resets when it is given another `lineItem`. */
export function useItemForm(lineItem) {
  const formatter = useFormatter();
  const currency = useDraftField('currency');
  const { updatePricing } = usePricingEditor();
  const initialValues = useMemo(
    () => toLineItemFormValues(lineItem, currency, formatter),
    [currency, formatter, lineItem],
  );
  const form = useForm({
    values: initialValues,
    resolver: yupResolver(createLineItemSchema(formatter, currency)),
  });

  function showLimitError(message) {
    form.setError('unitPrice', { message }, { shouldFocus: true });
  }

  /** Stores the validated `values` in the draft and returns the line, or null if it exceeds a limit. */
  function saveLineItem(values) {
    const editedLineItem = toLineItem(values, currency);
    const isSaved = updatePricing(
      pricing => upsertLineItem(pricing, editedLineItem),
      showLimitError,
    );
    return isSaved ? editedLineItem : null;
  }

  return { form, saveLineItem };
}
