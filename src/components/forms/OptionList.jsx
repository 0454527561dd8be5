import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import ListRow from '../layout/ListRow';
import Icon from '../text/Icon';

export default function OptionList({ label, options, value, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          trailing={
            option.value === value && (
              <Icon icon={Check} color="onAccentContainer" />
            )
          }
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}
