import { useTranslation } from 'react-i18next';
import ChoiceField from './ChoiceField';

export default function BillingPeriodField() {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="billingPeriod"
      label={t('items.fields.billingPeriod')}
      options={[
        { value: null, label: t('items.billing.oneTime') },
        { value: 'month', label: t('items.billing.month') },
        { value: 'year', label: t('items.billing.year') },
      ]}
    />
  );
}
