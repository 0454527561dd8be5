import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { TRANSITION_DURATION_MS } from '../../theme/metrics';
import { useAndroidBack } from './useAndroidBack';

/** Dims what is under an overlay, and calls `onDismiss` on a tap or on Android's Back. */
export default function Backdrop({ onDismiss, children }) {
  const styles = useStyles();
  useAndroidBack(() => {
    onDismiss();
    return true;
  });

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
}));
