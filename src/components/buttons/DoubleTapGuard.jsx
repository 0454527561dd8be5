import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Wraps controls that appear where the user has just tapped, and blocks their touches
 * briefly after mounting, so a double tap acts once. A new `key` blocks them again.
 */
export default function DoubleTapGuard({ isEnabled = true, children }) {
  const [isBlocked, setIsBlocked] = useState(isEnabled);

  useEffect(() => {
    if (!isBlocked) return undefined;
    const timeoutId = setTimeout(
      () => setIsBlocked(false),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isBlocked]);

  // Without `collapsable={false}`, unblocking would reparent the native views.
  return (
    <View collapsable={false} style={isBlocked && styles.blocked}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
