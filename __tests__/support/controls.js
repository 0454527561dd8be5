import {
  fireEvent,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
  within,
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

/** Returns the labels that the open PickerSheet renders: on its wheel on iOS, and in its list on Android. */
export function listPickerLabels(sheetTitle) {
  const picker = screen.getByLabelText(sheetTitle);
  return Platform.OS === 'ios'
    ? picker.props.items.map(item => item.label)
    : within(picker)
        .getAllByRole('radio')
        .map(row => row.props.accessibilityLabel);
}

/** Chooses an option in the open PickerSheet. A long list is searched first, since it renders only its first rows. */
export async function selectPickerOption(sheetTitle, optionLabel) {
  if (screen.queryByLabelText('Search')) await fillField('Search', optionLabel);

  if (Platform.OS !== 'ios') {
    await userEvent.press(screen.getByRole('radio', { name: optionLabel }));
    return;
  }
  fireEvent(screen.getByLabelText(sheetTitle), 'change', {
    nativeEvent: {
      newIndex: listPickerLabels(sheetTitle).indexOf(optionLabel),
    },
  });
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
