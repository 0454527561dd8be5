import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  buildSignaturePath,
  toSignaturePoint,
} from '../../../domain/signature';

/** Draws on the UI thread, and calls `onChange(strokes)` when a stroke ends or the pad is cleared. */
export function useSignatureGesture({ initialStrokes, padWidth, onChange }) {
  const strokes = useSharedValue(initialStrokes);
  const pathProps = useAnimatedProps(() => ({
    d: buildSignaturePath(strokes.get()),
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature-gesture')
        // Activating at once keeps the enclosing scroll view from taking the touch.
        .minDistance(0)
        .maxPointers(1)
        .onBegin(event => {
          'worklet';
          strokes.set([...strokes.get(), [toSignaturePoint(event, padWidth)]]);
        })
        .onUpdate(event => {
          'worklet';
          const allStrokes = strokes.get();
          // Another finger can clear the pad during a stroke.
          const lastStroke = allStrokes[allStrokes.length - 1] ?? [];
          strokes.set([
            ...allStrokes.slice(0, -1),
            [...lastStroke, toSignaturePoint(event, padWidth)],
          ]);
        })
        .onFinalize(() => {
          'worklet';
          scheduleOnRN(onChange, strokes.get());
        }),
    [onChange, padWidth, strokes],
  );

  function clearStrokes() {
    strokes.set([]);
    onChange([]);
  }

  return { gesture, pathProps, clearStrokes };
}
