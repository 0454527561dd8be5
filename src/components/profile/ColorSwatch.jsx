import Check from 'lucide-react-native/icons/check';
import { getTextColorOn } from '../../domain/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ICON_SIZES, RADIUS } from '../../theme/metrics';
import AppPressable from '../buttons/AppPressable';

export default function ColorSwatch({ hex, label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, { backgroundColor: hex }]}
    >
      {isSelected && <Check size={ICON_SIZES.md} color={getTextColorOn(hex)} />}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  swatch: {
    // Five swatches fill a row at any width.
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.input,
  },
}));
