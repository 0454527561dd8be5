import { useController } from 'react-hook-form';
import ChipGroup from '../buttons/ChipGroup';
import Field from './Field';
import { useValidationMessage } from './useValidationMessage';

export default function ChoiceField({ name, label, options }) {
  const { field, fieldState } = useController({ name });
  const errorMessage = useValidationMessage(fieldState.error);
  return (
    <Field label={label} errorMessage={errorMessage}>
      <ChipGroup
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
