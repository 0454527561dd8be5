import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import AppPressable from '../buttons/AppPressable';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import Field from './Field';
import PickerSheet from './PickerSheet';
import { useInputStyles } from './useInputStyles';
import { useValidationMessage } from './useValidationMessage';

export default function SelectField({
  control,
  name,
  label,
  options,
  ...fieldProps
}) {
  const inputStyles = useInputStyles();
  const { field, fieldState } = useController({ control, name });
  const errorMessage = useValidationMessage(fieldState.error);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectedLabel = options.find(
    option => option.value === field.value,
  )?.label;
  return (
    <Field label={label} errorMessage={errorMessage} {...fieldProps}>
      <AppPressable
        aria-label={selectedLabel ? `${label}, ${selectedLabel}` : label}
        onPress={() => setIsPickerVisible(true)}
        style={[inputStyles.box, errorMessage && inputStyles.invalid]}
      >
        <AppText variant="input" style={inputStyles.text}>
          {selectedLabel}
        </AppText>
        <Icon icon={ChevronDown} color="onSurfaceVariant" />
      </AppPressable>
      <PickerSheet
        isVisible={isPickerVisible}
        title={label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </Field>
  );
}
