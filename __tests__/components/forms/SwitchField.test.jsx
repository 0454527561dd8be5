import { screen, userEvent } from '@testing-library/react-native';
import SwitchField from '../../../src/components/forms/SwitchField';
import { pressButton } from '../../support/controls';
import { renderForm } from '../../support/renderForm';

test('toggles the form value when its row is pressed', async () => {
  const onSubmit = renderForm(
    <SwitchField name="isDefault" label="Set as default" />,
  );

  await userEvent.press(screen.getByRole('switch', { name: 'Set as default' }));
  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith({ isDefault: true });
});

test('ignores a press while it is disabled', async () => {
  renderForm(
    <SwitchField isDisabled name="isDefault" label="Set as default" />,
  );

  await userEvent.press(screen.getByRole('switch', { disabled: true }));

  expect(screen.getByRole('switch')).not.toBeChecked();
});
