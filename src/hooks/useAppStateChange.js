import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` whenever the app enters `appState`: 'active', 'inactive' or 'background'. */
export function useAppStateChange(appState, listener) {
  const handleChange = useEffectEvent(nextAppState => {
    if (nextAppState === appState) listener();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, []);
}
