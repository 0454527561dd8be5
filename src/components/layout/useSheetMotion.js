import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '../../theme/metrics';

const TIMING = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
// In points, and points per second.
const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in, and calls `onDismiss` when it is dragged or flicked down. */
export function useSheetMotion(onDismiss) {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const translateY = useSharedValue(isMotionReduced ? 0 : height);

  useEffect(() => {
    translateY.set(withTiming(0, TIMING));
  }, [translateY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => {
      'worklet';
      translateY.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      // The sheet always returns, because `onDismiss` may leave it open to ask a question.
      translateY.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });

  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }],
  }));

  return { dragGesture, motionStyle };
}
