import { Text } from 'react-native';
import {
  LARGE_VARIANTS,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
} from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/** `variant` is a key of TYPOGRAPHY, and `color` is a color role. */
export default function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const isLarge = LARGE_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={
        isLarge ? MAX_FONT_SCALES.large : MAX_FONT_SCALES.regular
      }
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
