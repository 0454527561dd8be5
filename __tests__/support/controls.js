import {
  fireEvent,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

function isTouchBlocked(element) {
  if (!element) return false;
  const style = StyleSheet.flatten(element.props.style);
  return style?.pointerEvents === 'none' || isTouchBlocked(element.parent);
}

/** Waits until the button exists and accepts touches. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  if (isTouchBlocked(button))
    await waitFor(() => expect(isTouchBlocked(button)).toBe(false));
  await userEvent.press(button);
}

/** Replaces the field's text. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await fillField(label, text);
}

/** Chooses an option in the open PickerSheet: on its wheel on iOS, and in its list on Android. */
export async function selectPickerOption(sheetTitle, optionLabel) {
  if (Platform.OS !== 'ios') {
    await userEvent.press(screen.getByRole('radio', { name: optionLabel }));
    return;
  }
  const wheel = screen.getByLabelText(sheetTitle);
  const newIndex = wheel.props.items.findIndex(
    ({ label }) => label === optionLabel,
  );
  fireEvent(wheel, 'change', { nativeEvent: { newIndex } });
  await pressButton('Done');
}

/** Runs a row's accessibility action as a screen reader does. */
export function runRowAction(rowName, actionLabel) {
  const row = screen.getByRole('button', { name: rowName });
  const action = row.props.accessibilityActions.find(
    ({ label }) => label === actionLabel,
  );
  return fireEventAsync(row, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
}
