import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const PAGE = { x: 41, y: 6, width: 118, height: 154, rx: 12 };
const TEXT_LINE = { x: 57, height: 6, rx: 3 };

export default function PaperIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={180}>
        <G fill={colors.surface} stroke={colors.divider}>
          <Rect {...PAGE} transform="translate(-24 4) rotate(-10 100 83)" />
          <Rect {...PAGE} transform="translate(24 4) rotate(9 100 83)" />
          <Rect {...PAGE} />
        </G>
        <Rect
          x={57}
          y={22}
          width={24}
          height={24}
          rx={8}
          fill={colors.onSurface}
        />
        <G fill={colors.divider}>
          <Rect {...TEXT_LINE} y={57} width={80} />
          <Rect {...TEXT_LINE} y={74} width={62} />
          <Rect {...TEXT_LINE} y={91} width={72} />
        </G>
        <Rect
          x={91}
          y={125}
          width={52}
          height={16}
          rx={5}
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}
