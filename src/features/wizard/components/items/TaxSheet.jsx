import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import MoreOptions from '../../../../components/forms/MoreOptions';
import FormSheet from '../../../../components/layout/FormSheet';
import CurrencyAndRateFields from '../../../../components/proposal/CurrencyAndRateFields';
import TaxDetailFields from '../../../../components/proposal/TaxDetailFields';
import { useFormatter } from '../../../../contexts/FormatterContext';
import {
  createTaxSchema,
  TAX_DETAIL_FIELDS,
  toTaxFormValues,
} from '../../../../domain/schemas/taxSchema';
import { changeDraft, selectDraft } from '../../../../store/slices/draftSlice';
import { usePriceChange } from '../../hooks/items/usePriceChange';

export default function TaxSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const confirmPriceChange = usePriceChange();
  const draft = useSelector(selectDraft);
  const form = useForm({
    defaultValues: toTaxFormValues(draft, formatter),
    resolver: yupResolver(createTaxSchema(formatter)),
  });

  async function saveTaxFields(taxFields) {
    const changes = await confirmPriceChange(draft, taxFields);
    if (!changes) return;
    dispatch(changeDraft(changes));
    onClose();
  }

  return (
    <FormSheet
      title={t('items.currencyAndTax')}
      form={form}
      onSubmit={saveTaxFields}
      onClose={onClose}
    >
      <CurrencyAndRateFields />
      <MoreOptions
        fieldNames={TAX_DETAIL_FIELDS}
        summary={t('profiles.tax.moreSummary')}
      >
        <TaxDetailFields />
      </MoreOptions>
    </FormSheet>
  );
}
