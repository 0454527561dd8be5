import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { STATUS } from '../../../src/domain/status';
import { renderHistory } from '../../support/historyScreens';

// Swipeable calls `measure`, which Reanimated does not implement under Jest.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

const selectFilter = name =>
  userEvent.press(screen.getByRole('radio', { name }));

function getRowGesture(handlerName) {
  return screen
    .UNSAFE_getAllByType(GestureDetector)
    .map(({ props }) => props.gesture)
    .find(gesture => gesture.handlerName === handlerName);
}

/** On a phone, Swipeable's tap gesture cancels the press of the card inside it. */
function isTapIntercepted() {
  return getRowGesture('TapGestureHandler').config.enabled;
}

async function swipeRowOpen() {
  fireEvent(screen.getByRole('button', { name: /, PR-/ }), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });
  await act(async () =>
    fireGestureHandler(getRowGesture('PanGestureHandler'), [
      { state: State.ACTIVE, translationX: -20 },
      { state: State.ACTIVE, translationX: -300 },
    ]),
  );
  await waitFor(() => expect(isTapIntercepted()).toBe(true));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a proposal that replaces an open row can be pressed', async () => {
  await renderHistory([{ status: STATUS.SENT }, { status: STATUS.DRAFT }]);
  await selectFilter(/^Sent/);
  await swipeRowOpen();

  await selectFilter(/^Draft/);

  await waitFor(() => expect(isTapIntercepted()).toBe(false));
});
