import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false };
export const DARK_THEME = { colors: DARK_COLORS, isDark: true };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}
