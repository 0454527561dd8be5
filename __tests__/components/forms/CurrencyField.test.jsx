import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import CurrencyField from '../../../src/components/forms/CurrencyField';
import { ServicesContext } from '../../../src/contexts/ServicesContext';
import { pressButton, selectPickerOption } from '../../support/controls';
import { renderForm } from '../../support/renderForm';

const services = { getDeviceLocale: () => ({ currencyCode: 'CHF' }) };

async function openPicker() {
  renderForm(
    <ServicesContext value={services}>
      <CurrencyField name="currency" label="Currency" />
    </ServicesContext>,
    { defaultValues: { currency: 'EUR' } },
  );
  await pressButton('Currency, EUR · Euro');
}

function getFirstOptionLabel() {
  return Platform.OS === 'ios'
    ? screen.getByLabelText('Currency').props.items[0].label
    : screen.getAllByRole('radio')[0].props.accessibilityLabel;
}

test('lists the currency of the region first', async () => {
  await openPicker();

  expect(getFirstOptionLabel()).toBe('CHF · Swiss Franc');
});

test('shows the selected currency', async () => {
  await openPicker();

  await selectPickerOption('Currency', 'JPY · Yen');

  expect(
    screen.getByRole('button', { name: 'Currency, JPY · Yen' }),
  ).toBeOnTheScreen();
});
