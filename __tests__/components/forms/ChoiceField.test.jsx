import { screen, userEvent } from '@testing-library/react-native';
import ChoiceField from '../../../src/components/forms/ChoiceField';
import { pressButton } from '../../support/controls';
import { renderForm } from '../../support/renderForm';

const OPTIONS = [
  { value: null, label: 'Once' },
  { value: 'month', label: 'Monthly' },
];

test('stores the value of the pressed option, even null', async () => {
  const onSubmit = renderForm(
    <ChoiceField name="period" label="Billing" options={OPTIONS} />,
    { defaultValues: { period: 'month' } },
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Once' }));
  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith({ period: null });
});
