import { View } from 'react-native';
import ListGroup from '../layout/ListGroup';
import ListRow from '../layout/ListRow';
import RadioIcon from './RadioIcon';

export default function OptionList({ label, options, value, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={option.value === value && <RadioIcon isSelected />}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
