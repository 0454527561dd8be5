import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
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
