import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, SIZES } from '../../theme/metrics';

/** The base of every control: a role, the minimum touch target, and pressed and disabled states. */
export default function AppPressable({
  role = 'button',
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && !isLoading && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
