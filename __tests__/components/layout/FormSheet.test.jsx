import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import TextField from '../../../src/components/forms/TextField';
import FormSheet from '../../../src/components/layout/FormSheet';
import { pressButton } from '../../support/controls';
import { renderComponent } from '../../support/renderComponent';

function UnitSheet({ onSubmit }) {
  const form = useForm({ defaultValues: { unit: 'hour' } });
  const [isVisible, setIsVisible] = useState(true);
  return (
    <FormSheet
      isVisible={isVisible}
      title="Edit item"
      form={form}
      onSubmit={onSubmit}
      onClose={() => setIsVisible(false)}
    >
      <TextField name="unit" label="Unit" />
    </FormSheet>
  );
}

async function renderEditedSheet(onSubmit) {
  renderComponent(<UnitSheet onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText('Unit'), 's');
}

test('closes without asking when nothing changed', async () => {
  renderComponent(<UnitSheet />);

  await pressButton('Close');

  expect(screen.queryByRole('heading')).toBeNull();
});

test('keeps the input when discarding is cancelled', async () => {
  await renderEditedSheet();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('hours');
});

test('closes when discarding is confirmed', async () => {
  await renderEditedSheet();

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByRole('heading')).toBeNull();
});

test('submits the edited values', async () => {
  const onSubmit = jest.fn();
  await renderEditedSheet(onSubmit);

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ unit: 'hours' });
});
