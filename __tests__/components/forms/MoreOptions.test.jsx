import { screen } from '@testing-library/react-native';
import MoreOptions from '../../../src/components/forms/MoreOptions';
import TextField from '../../../src/components/forms/TextField';
import { emailSchema } from '../../../src/domain/schemas/textSchemas';
import { pressButton } from '../../support/controls';
import { renderForm } from '../../support/renderForm';

function renderOptions() {
  renderForm(
    <MoreOptions fieldNames={['email']}>
      <TextField name="email" label="E-mail" />
    </MoreOptions>,
    { defaultValues: { email: 'ada@' }, fieldSchemas: { email: emailSchema } },
  );
}

test('starts collapsed', () => {
  renderOptions();

  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

test('expands when pressed', async () => {
  renderOptions();

  await pressButton('More options');

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

test('expands when a collapsed field has an error', async () => {
  renderOptions();

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an e-mail address like name@example.com.',
  );
});
