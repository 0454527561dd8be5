import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { CURRENCIES, getRegionCurrency } from '../../domain/currencies';
import SelectField from './SelectField';

// In alphabetical order, a search for "dollar" would list USD almost last.
const COMMON_CODES = ['USD', 'EUR', 'GBP'];

function listCurrencyOptions(leadingCodes, t) {
  const codes = new Set([
    ...leadingCodes,
    ...COMMON_CODES,
    ...CURRENCIES.map(({ code }) => code),
  ]);
  return [...codes].map(code => ({
    value: code,
    label: `${code} · ${t(`currencies.${code}`)}`,
  }));
}

export default function CurrencyField({ control, name, ...fieldProps }) {
  const { t } = useTranslation();
  const { getDeviceLocale } = useServices();
  const selectedCode = useWatch({ control, name });
  const options = useMemo(
    () =>
      listCurrencyOptions(
        [getRegionCurrency(getDeviceLocale()), selectedCode],
        t,
      ),
    [getDeviceLocale, selectedCode, t],
  );
  return (
    <SelectField
      control={control}
      name={name}
      options={options}
      {...fieldProps}
    />
  );
}
