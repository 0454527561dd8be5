import { View } from 'react-native';
import ListGroup from '../layout/ListGroup';
import OptionRow from './OptionRow';

export default function OptionList({ label, options, ...rowProps }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(option => (
          <OptionRow key={String(option.value)} option={option} {...rowProps} />
        ))}
      </ListGroup>
    </View>
  );
}
