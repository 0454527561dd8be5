import ListRow from '../layout/ListRow';
import RadioIcon from './RadioIcon';

export default function OptionRow({ option, value, onSelect }) {
  const isSelected = option.value === value;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      trailing={isSelected && <RadioIcon isSelected />}
      onPress={() => onSelect(option.value)}
    />
  );
}
