import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/FormatterContext';
import CurrencyField from '../forms/CurrencyField';
import DecimalField from '../forms/DecimalField';

export default function CurrencyAndRateFields({ control }) {
  const { t } = useTranslation();
  const { percentInputFormat } = useFormatter();
  return (
    <>
      <CurrencyField
        control={control}
        name="currency"
        label={t('profiles.tax.currency')}
      />
      <DecimalField
        control={control}
        name="taxRate"
        label={t('profiles.tax.rate')}
        inputFormat={percentInputFormat}
        suffix="%"
        isLast
      />
    </>
  );
}
