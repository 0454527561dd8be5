import { screen, userEvent } from '@testing-library/react-native';
import DecimalField from '../../../src/components/forms/DecimalField';
import LocaleProvider from '../../../src/components/text/LocaleProvider';
import { createPercentSchema } from '../../../src/domain/schemas/numberSchemas';
import { pressButton } from '../../support/controls';
import { formatter } from '../../support/renderComponent';
import { renderForm } from '../../support/renderForm';

test.each([
  ['80,5', '80.50'],
  ['$1,500', '1500.00'],
  ['1.234', '1.234'],
  ['ten', 'ten'],
])('shows the price %j as %j after blur', async (text, expected) => {
  renderForm(
    <DecimalField
      name="price"
      label="Price"
      inputFormat={formatter.getMoneyInputFormat('USD')}
    />,
  );

  await userEvent.type(screen.getByLabelText('Price'), text);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue(expected);
});

test.each([
  ['ten', 'Enter a valid number.'],
  ['-5', 'Enter the number without a plus or minus sign.'],
  ['9,975', 'Do you mean 9975 or 9.975? Type it that way.'],
  ['0.1234', 'Use at most 3 decimal places.'],
  ['101', 'The maximum is 100%.'],
])('explains why the rate %j is invalid', async (text, expected) => {
  renderForm(
    <DecimalField
      name="rate"
      label="Rate"
      inputFormat={formatter.percentInputFormat}
    />,
    {
      fieldSchemas: { rate: createPercentSchema(formatter) },
    },
  );
  await userEvent.type(screen.getByLabelText('Rate'), text);

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test.each([
  [false, 'Weiter'],
  [true, 'Fertig'],
])('translates the number pad’s button when isLast=%s', (isLast, expected) => {
  renderForm(
    <LocaleProvider language="de" locale="de-DE">
      <DecimalField
        name="rate"
        label="Satz"
        isLast={isLast}
        inputFormat={formatter.percentInputFormat}
      />
    </LocaleProvider>,
  );

  expect(screen.getByLabelText('Satz')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    expected,
  );
});
