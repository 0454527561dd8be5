import { StyleSheet } from 'react-native';
import {
  LARGE_VARIANTS,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
} from '../../theme/typography';
import AppText from './AppText';

// The character count of the display variant that fits a card on a 320 pt screen.
const FULL_SIZE_LENGTH = 12;

function calculateFontSize(variant, textLength) {
  const { fontSize } = TYPOGRAPHY[variant];
  if (!LARGE_VARIANTS.includes(variant) || textLength <= FULL_SIZE_LENGTH) {
    return fontSize;
  }
  return Math.max(
    (fontSize * FULL_SIZE_LENGTH) / textLength,
    TYPOGRAPHY.heading.fontSize,
  );
}

/** A large variant follows the system's text size only while the amount fits on one line. */
function calculateMaxFontScale(variant, textLength) {
  if (!LARGE_VARIANTS.includes(variant)) return MAX_FONT_SCALES.regular;
  const maxFontSize =
    (TYPOGRAPHY.display.fontSize * FULL_SIZE_LENGTH) / textLength;
  const fontScale = maxFontSize / calculateFontSize(variant, textLength);
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALES.large);
}

/** Never truncates: a long amount in a large variant shrinks, and any amount wraps if it must. */
export default function AmountText({
  variant = 'bodyStrong',
  style,
  children,
  ...textProps
}) {
  const textLength = String(children).length;
  const fontSize = calculateFontSize(variant, textLength);
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={calculateMaxFontScale(variant, textLength)}
      style={[styles.amount, { fontSize }, style]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: {
    maxWidth: '100%',
    flexShrink: 0,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.3,
  },
});
