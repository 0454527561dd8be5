import { StyleSheet } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectStepDirection } from '../../../../store/slices/draftSlice';
import { TRANSITION_DURATION_MS } from '../../../../theme/metrics';

const ANIMATIONS_BY_DIRECTION = {
  forward: FadeInRight.duration(TRANSITION_DURATION_MS),
  backward: FadeInLeft.duration(TRANSITION_DURATION_MS),
};

/** Animates a step's content in on mount. The step that the wizard opens at has no direction. */
export default function StepTransition({ children }) {
  const direction = useSelector(selectStepDirection);

  return (
    <Animated.View
      entering={ANIMATIONS_BY_DIRECTION[direction]}
      style={styles.content}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
