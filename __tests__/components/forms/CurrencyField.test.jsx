import { screen } from '@testing-library/react-native';
import CurrencyField from '../../../src/components/forms/CurrencyField';
import LocaleProvider from '../../../src/components/text/LocaleProvider';
import { ServicesContext } from '../../../src/contexts/ServicesContext';
import {
  fillField,
  listPickerLabels,
  pressButton,
  selectPickerOption,
} from '../../support/controls';
import { renderForm } from '../../support/renderForm';

const services = { getDeviceLocale: () => ({ currencyCode: 'CHF' }) };

async function openPicker(language = 'en') {
  renderForm(
    <ServicesContext value={services}>
      <LocaleProvider language={language}>
        <CurrencyField name="currency" label="Currency" />
      </LocaleProvider>
    </ServicesContext>,
    { defaultValues: { currency: 'EUR' } },
  );
  await pressButton(/^Currency, EUR/);
}

test('lists the currency of the region first', async () => {
  await openPicker();

  expect(listPickerLabels('Currency')[0]).toBe('CHF · Swiss Franc');
});

test('lists the selected and the common currencies before the alphabetical rest', async () => {
  await openPicker();
  await selectPickerOption('Currency', 'JPY · Japanese Yen');

  await pressButton(/^Currency, JPY/);

  expect(listPickerLabels('Currency').slice(1, 6)).toEqual([
    'JPY · Japanese Yen',
    'USD · US Dollar',
    'EUR · Euro',
    'GBP · British Pound',
    'AED · United Arab Emirates Dirham',
  ]);
});

test('shows the selected currency', async () => {
  await openPicker();

  await selectPickerOption('Currency', 'JPY · Japanese Yen');

  expect(
    screen.getByRole('button', { name: 'Currency, JPY · Japanese Yen' }),
  ).toBeOnTheScreen();
});

test.each([
  ['en', 'ves', 'VES · Venezuelan Bolívar'],
  ['fr', 'franc suisse', 'CHF · franc suisse'],
  ['de', 'britisches pfund', 'GBP · Britisches Pfund'],
  ['es', 'dolar estadounidense', 'USD · dólar estadounidense'],
  ['it', 'giappone', 'JPY · yen giapponese'],
  ['pt-BR', 'real brasileiro', 'BRL · Real brasileiro'],
])(
  'in %s, a search for "%s" finds only %s',
  async (language, query, expectedLabel) => {
    await openPicker(language);

    await fillField('Search', query);

    expect(listPickerLabels('Currency')).toEqual([expectedLabel]);
  },
);

test('says when no currency matches the search', async () => {
  await openPicker();

  await fillField('Search', 'bitcoin');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});
