import { View } from 'react-native';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** Each action is `{ label, subtitle, icon, isDestructive, isDisabled, onPress }`. Choosing one closes the sheet. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
