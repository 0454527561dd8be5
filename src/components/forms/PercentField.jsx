import { useFormatter } from '../../contexts/FormatterContext';
import DecimalField from './DecimalField';

export default function PercentField(fieldProps) {
  const { percentInputFormat } = useFormatter();

  return (
    <DecimalField inputFormat={percentInputFormat} suffix="%" {...fieldProps} />
  );
}
