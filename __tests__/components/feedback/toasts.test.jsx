import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  showErrorToast,
  showSuccessToast,
} from '../../../src/components/feedback/toasts';
import Screen from '../../../src/components/layout/Screen';
import Sheet from '../../../src/components/layout/Sheet';
import { pressButton } from '../../support/controls';
import { renderComponent } from '../../support/renderComponent';

function renderUndoToast() {
  const onUndo = jest.fn();
  renderComponent(<Screen title="Items" />);
  act(() =>
    showSuccessToast('Item deleted', { label: 'Undo', onPress: onUndo }),
  );
  return onUndo;
}

test('shows a toast while a sheet is open', () => {
  renderComponent(<Sheet title="Edit item" />);

  act(() => showErrorToast('Could not save'));

  expect(screen.getByRole('alert')).toHaveTextContent('Could not save');
});

test('announces the message', () => {
  renderUndoToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Item deleted',
  );
});

test('runs the action when it is pressed', async () => {
  const onUndo = renderUndoToast();

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('hides the toast after its action', async () => {
  renderUndoToast();

  await pressButton('Undo');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps a tap on the action when the finger moves slightly', () => {
  renderUndoToast();

  const { props } = screen.getByRole('button', { name: 'Undo' });

  expect(props.onResponderTerminationRequest()).toBe(false);
});
