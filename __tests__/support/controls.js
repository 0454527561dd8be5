import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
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
