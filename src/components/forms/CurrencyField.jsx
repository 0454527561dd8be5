import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { CURRENCIES, getRegionCurrency } from '../../domain/currencies';
import SelectField from './SelectField';

function listCurrencyOptions(regionCurrency, t) {
  return [
    ...CURRENCIES.filter(({ code }) => code === regionCurrency),
    ...CURRENCIES.filter(({ code }) => code !== regionCurrency),
  ].map(({ code }) => ({
    value: code,
    label: `${code} · ${t(`currencies.${code}`)}`,
  }));
}

export default function CurrencyField(fieldProps) {
  const { t } = useTranslation();
  const { getDeviceLocale } = useServices();
  const options = useMemo(
    () => listCurrencyOptions(getRegionCurrency(getDeviceLocale()), t),
    [getDeviceLocale, t],
  );
  return <SelectField options={options} {...fieldProps} />;
}
