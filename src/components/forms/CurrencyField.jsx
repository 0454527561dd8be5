import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { CURRENCIES, getRegionCurrency } from '../../domain/currencies';
import SelectField from './SelectField';

function listCurrencyOptions(regionCurrency) {
  return [
    ...CURRENCIES.filter(({ code }) => code === regionCurrency),
    ...CURRENCIES.filter(({ code }) => code !== regionCurrency),
  ].map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
}

export default function CurrencyField(fieldProps) {
  const { getDeviceLocale } = useServices();
  const options = useMemo(
    () => listCurrencyOptions(getRegionCurrency(getDeviceLocale())),
    [getDeviceLocale],
  );
  return <SelectField options={options} {...fieldProps} />;
}
