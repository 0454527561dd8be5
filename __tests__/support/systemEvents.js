import { act, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

/** Calls `emitEvent` and settles the database writes that it starts. */
async function emitAndSettle(emitEvent) {
  await act(async () => {
    emitEvent();
    await setImmediate();
  });
}

export function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  return emitAndSettle(() => {
    calls.forEach(([eventName, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (eventName === 'change' && !isRemoved) listener(appState);
    });
  });
}

function swipeBack() {
  const { props } = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const handleSwipe = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  handleSwipe({ nativeEvent: { dismissCount: 1 } });
}

/** Presses Back on Android, and swipes back on iOS. */
export function triggerSystemBack() {
  return emitAndSettle(() => {
    if (Platform.OS === 'ios') swipeBack();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}
