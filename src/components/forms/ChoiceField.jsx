import { useController } from 'react-hook-form';
import ChipGroup from '../buttons/ChipGroup';
import Field from './Field';
import { useValidationMessage } from './useValidationMessage';

export default function ChoiceField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  const errorMessage = useValidationMessage(fieldState.error);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <ChipGroup
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
