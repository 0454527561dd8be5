import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_ASSETS } from '../../../theme/typography';
import { useStartupTasks } from '../hooks/useStartupTasks';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the first screen's data have loaded or failed. */
export default function StartupGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startupStatus = useStartupTasks();
  const isSettled =
    (areFontsLoaded || Boolean(fontError)) && startupStatus !== 'loading';

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return isSettled ? children : null;
}
