import { ActivityIndicator } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Icon from '../text/Icon';
import AppPressable from './AppPressable';

/** `label` is the accessible name. `isPlain` omits the circle. */
export default function IconButton({
  icon,
  label,
  color = 'onSurface',
  isPlain,
  isLoading,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      isLoading={isLoading}
      style={[styles.button, !isPlain && styles.circle, style]}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
