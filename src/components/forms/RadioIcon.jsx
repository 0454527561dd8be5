import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Icon from '../text/Icon';

export default function RadioIcon({ isSelected }) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size="lg"
      color={isSelected ? 'primary' : 'fieldOutline'}
    />
  );
}
