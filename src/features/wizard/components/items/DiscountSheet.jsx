import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../components/buttons/Button';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DecimalField from '../../../../components/forms/DecimalField';
import FormSheet from '../../../../components/layout/FormSheet';
import { useFormatter } from '../../../../contexts/FormatterContext';
import {
  createDiscountSchema,
  DISCOUNT_TYPES,
  NO_DISCOUNT,
  toDiscountFields,
  toDiscountFormValues,
} from '../../../../domain/schemas/discountSchema';
import {
  selectDraftPricing,
  selectDraftTotals,
} from '../../../../store/slices/draftSlice';
import { usePricingEditor } from '../../hooks/items/usePricingEditor';

export default function DiscountSheet({ onClose }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { updatePricing } = usePricingEditor();
  const pricing = useSelector(selectDraftPricing);
  const { subtotal } = useSelector(selectDraftTotals);
  const { currency } = pricing;
  const defaultValues = toDiscountFormValues(pricing, formatter);
  const form = useForm({
    defaultValues,
    resolver: yupResolver(createDiscountSchema(formatter, currency, subtotal)),
  });
  const discountType = useWatch({ control: form.control, name: 'type' });

  function applyDiscount(discountFields) {
    if (updatePricing(() => discountFields)) onClose();
  }

  const unitProps =
    discountType === DISCOUNT_TYPES.AMOUNT
      ? {
          prefix: formatter.getCurrencySymbol(currency),
          inputFormat: formatter.getMoneyInputFormat(currency),
        }
      : { suffix: '%', inputFormat: formatter.percentInputFormat };

  return (
    <FormSheet
      title={t('items.discount.title')}
      form={form}
      secondaryButton={
        defaultValues.discount !== '' && (
          <Button
            variant="secondary"
            label={t('items.discount.remove')}
            onPress={() => applyDiscount(NO_DISCOUNT)}
          />
        )
      }
      onSubmit={values => applyDiscount(toDiscountFields(values, currency))}
      onClose={onClose}
    >
      <ChoiceField
        name="type"
        label={t('items.discount.type')}
        options={[
          { value: DISCOUNT_TYPES.PERCENT, label: t('items.discount.percent') },
          { value: DISCOUNT_TYPES.AMOUNT, label: t('items.discount.amount') },
        ]}
      />
      <DecimalField
        autoFocus
        isLast
        name="discount"
        label={t('labels.discount')}
        hint={t('items.discount.hint', {
          subtotal: formatter.formatMoney(subtotal, currency),
        })}
        {...unitProps}
      />
    </FormSheet>
  );
}
