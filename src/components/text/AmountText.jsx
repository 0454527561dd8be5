import { StyleSheet } from 'react-native';
import { LARGE_VARIANTS, TYPOGRAPHY } from '../../theme/typography';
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

/** Never truncates: a long amount in a large variant shrinks, and any amount wraps if it must. */
export default function AmountText({
  variant = 'bodyStrong',
  style,
  children,
  ...textProps
}) {
  const fontSize = calculateFontSize(variant, String(children).length);
  return (
    <AppText
      variant={variant}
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
