import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FormSheet from '../../../../components/layout/FormSheet';
import TaxFields from '../../../../components/proposal/TaxFields';
import { useFormatter } from '../../../../contexts/FormatterContext';
import {
  createTaxSchema,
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
      <TaxFields control={form.control} />
    </FormSheet>
  );
}
