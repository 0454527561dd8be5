import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ICON_SIZES, RADIUS } from '../../theme/metrics';
import ListRow from '../layout/ListRow';
import Icon from '../text/Icon';

export default function CheckboxRow({ isChecked, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={
        <View style={[styles.box, isChecked && styles.checked]}>
          {isChecked && <Icon icon={Check} size="sm" color="onPrimary" />}
        </View>
      }
      trailing={null}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    width: ICON_SIZES.lg,
    height: ICON_SIZES.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.checkbox,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
