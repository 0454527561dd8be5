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
            trailing={<RadioIcon isSelected={option.value === value} />}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
