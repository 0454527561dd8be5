import { StyleSheet, View } from 'react-native';
import { TILE_SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const RADIUS_RATIO = 0.3;

/** The decorative rounded square behind an icon, initials or a logo. */
export default function Tile({ size, color, style, children }) {
  const { colors } = useTheme();
  const sideLength = TILE_SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: sideLength,
          height: sideLength,
          borderRadius: sideLength * RADIUS_RATIO,
          backgroundColor: colors[color],
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
