import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { useTheme } from './useTheme';

/** Returns a hook that gives the styles of `buildStyles(colors)` for the current theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
