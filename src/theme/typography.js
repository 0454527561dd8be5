import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

// Each weight is loaded as its own family, so no style sets `fontWeight`.
const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const TYPOGRAPHY = {
  display: {
    fontFamily: BOLD,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.8,
  },
  largeTitle: {
    fontFamily: BOLD,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: BOLD,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: SEMIBOLD,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  button: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 20 },
  // A `lineHeight` shifts the text of a single-line TextInput on iOS.
  input: { fontFamily: REGULAR, fontSize: 16 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: SEMIBOLD,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** Variants that are large already, and so grow less with the system's text size. */
export const LARGE_VARIANTS = ['display', 'largeTitle', 'title'];

export const MAX_FONT_SCALES = { large: 1.5, regular: 2 };
