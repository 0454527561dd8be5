import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `listener` on Android's Back. It returns true to consume the press. */
export function useAndroidBack(listener) {
  const handleBackPress = useEffectEvent(listener);

  // The newest listener runs first, so subscribing once keeps the overlays' order.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
