import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BillingPeriodField from '../../../components/forms/BillingPeriodField';
import FieldRow from '../../../components/forms/FieldRow';
import MoneyField from '../../../components/forms/MoneyField';
import TextField from '../../../components/forms/TextField';
import { useFormatter } from '../../../contexts/FormatterContext';
import { toMinorUnits } from '../../../domain/money';
import { createSavedLineItemSchema } from '../../../domain/schemas/librarySchemas';
import { formatAmountInput } from '../../../domain/schemas/lineItemSchema';
import { updateSavedLineItem } from '../../../store/slices/librarySlice';
import RecordSheet from './RecordSheet';

export default function SavedLineItemSheet({ record, onClose }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = record;
  const form = useForm({
    defaultValues: {
      description: record.description,
      details: record.details ?? '',
      unit: record.unit ?? '',
      unitPrice: formatAmountInput(record.unitPrice, currency, formatter),
      billingPeriod: record.billingPeriod,
    },
    resolver: yupResolver(createSavedLineItemSchema(formatter, currency)),
  });

  function createUpdateAction(values) {
    const unitPrice = toMinorUnits(values.unitPrice ?? '0', currency);
    return updateSavedLineItem({
      recordId: record.id,
      changes: { ...values, unitPrice },
    });
  }

  return (
    <RecordSheet
      title={t('library.lineItems.edit')}
      listName="lineItems"
      record={record}
      nameField="description"
      form={form}
      createUpdateAction={createUpdateAction}
      onClose={onClose}
    >
      <TextField name="description" label={t('items.fields.description')} />
      <FieldRow>
        <MoneyField
          name="unitPrice"
          label={t('items.fields.unitPrice')}
          hint={
            record.pricesIncludeTax
              ? t('library.lineItems.includesTax')
              : undefined
          }
          currency={currency}
        />
        <TextField
          name="unit"
          label={t('items.fields.unit')}
          autoCapitalize="none"
        />
      </FieldRow>
      <TextField
        name="details"
        label={t('items.fields.details')}
        isMultiline
        isOptional
      />
      <BillingPeriodField />
    </RecordSheet>
  );
}
