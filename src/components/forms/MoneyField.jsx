import { useFormatter } from '../../contexts/FormatterContext';
import DecimalField from './DecimalField';

export default function MoneyField({ currency, ...fieldProps }) {
  const formatter = useFormatter();

  return (
    <DecimalField
      inputFormat={formatter.getMoneyInputFormat(currency)}
      prefix={formatter.getCurrencySymbol(currency)}
      {...fieldProps}
    />
  );
}
