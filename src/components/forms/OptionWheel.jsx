import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/useTheme';
import Button from '../buttons/Button';

export default function OptionWheel({ label, options, value, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [wheelValue, setWheelValue] = useState(value);
  // The native wheel takes only strings and numbers, so it is given indexes.
  const selectedIndex = Math.max(
    options.findIndex(option => option.value === wheelValue),
    0,
  );
  return (
    <>
      <Picker
        accessibilityLabel={label}
        selectedValue={selectedIndex}
        onValueChange={(_value, index) => setWheelValue(options[index].value)}
        itemStyle={{ color: colors.onSurface }}
      >
        {options.map((option, index) => (
          <Picker.Item
            key={String(option.value)}
            label={option.label}
            value={index}
          />
        ))}
      </Picker>
      <Button
        label={t('common.done')}
        onPress={() => onSelect(options[selectedIndex].value)}
      />
    </>
  );
}
