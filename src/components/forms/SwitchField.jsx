import { useController } from 'react-hook-form';
import SwitchRow from './SwitchRow';

export default function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      value={Boolean(field.value)}
      onChange={field.onChange}
      {...rowProps}
    />
  );
}
