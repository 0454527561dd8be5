import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './useTheme';

/** `appearance` is 'system', 'light' or 'dark'. */
export default function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    // Keyboards, pickers and system dialogs follow the native color scheme.
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
