import { View } from 'react-native';
import { ICON_SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** A decorative lucide `icon` in a color role. `size` is a key of ICON_SIZES. */
export default function Icon({
  icon: LucideIcon,
  size = 'md',
  color = 'onSurface',
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon
        size={ICON_SIZES[size]}
        color={colors[color]}
        strokeWidth={1.8}
      />
    </View>
  );
}
