import { useTranslation } from 'react-i18next';
import CurrencyField from '../forms/CurrencyField';
import PercentField from '../forms/PercentField';

export default function CurrencyAndRateFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <CurrencyField
        control={control}
        name="currency"
        label={t('profiles.tax.currency')}
      />
      <PercentField
        control={control}
        name="taxRate"
        label={t('profiles.tax.rate')}
        isLast
      />
    </>
  );
}
