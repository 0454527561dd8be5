import { screen, userEvent } from '@testing-library/react-native';
import { fillField, pressButton } from '../../support/controls';
import { injectWriteFailure } from '../../support/databaseFaults';
import {
  openNewProfile,
  openProfileList,
  openStoredProfile,
  saveProfile,
} from '../../support/profileScreens';
import { triggerSystemBack } from '../../support/systemEvents';

describe('saving', () => {
  test('lists a first profile as the default, in the currency of the region', async () => {
    await openNewProfile();
    await fillField('Company name', 'Acme');
    await fillField('Tax rate', '20');

    await saveProfile();

    expect(
      screen.getByRole('button', {
        name: 'Acme, GBP · Tax 20%, 0 proposals, Default',
      }),
    ).toBeOnTheScreen();
  });

  test('requires a name', async () => {
    await openNewProfile();

    await pressButton('Save');

    expect(
      await screen.findByRole('alert', { name: 'Fill in this field.' }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  });

  test('stores the text of each input in its own column', async () => {
    const inputs = [
      ['E-mail', 'email', 'hi@northline.example'],
      ['Phone', 'phone', '0117 496 0000'],
      ['Website', 'website', 'northline.example'],
      ['Tax ID', 'taxId', 'GB 123'],
      ['Terms', 'defaultTerms', 'Net 30'],
      ['Payment details', 'paymentDetails', 'Bank transfer'],
      ['Hex code', 'brandColor', '#FFCC00'],
      ['Legal footer', 'legalFooter', 'Company no. 1'],
      ['Tax name', 'taxName', 'GST'],
      ['Second tax name', 'secondTaxName', 'QST'],
      ['Second tax rate', 'secondTaxRate', '9.975'],
      ['Tax note', 'taxNote', 'Reverse charge'],
    ];
    const { selectRows } = await openStoredProfile();
    await pressButton('More options');
    for (const [label, , text] of inputs) await fillField(label, text);

    await saveProfile();

    const [row] = await selectRows('SELECT * FROM companyProfile');
    for (const [, column, text] of inputs)
      expect(row).toHaveProperty(column, text);
  });

  test('keeps the input and shows an error when the write fails', async () => {
    const { services } = await openStoredProfile();
    await fillField('Company name', 'Acme');
    await injectWriteFailure(services);

    await pressButton('Save');

    expect(
      await screen.findByText(/^That couldn’t be saved/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Acme');
  });
});

describe('the default switch', () => {
  test('moves the default mark', async () => {
    await openProfileList([{ name: 'Studio' }, { name: 'Workshops' }]);
    await pressButton(/^Workshops/);

    await userEvent.press(
      screen.getByRole('switch', { name: 'Set as default' }),
    );
    await saveProfile();

    expect(
      screen.getByRole('button', { name: /Default$/ }),
    ).toHaveAccessibleName(/^Workshops/);
  });

  test('is disabled for the only profile', async () => {
    await openStoredProfile();

    expect(
      screen.getByRole('switch', { name: 'Set as default', checked: true }),
    ).toBeDisabled();
  });
});

describe('the brand color', () => {
  test('fills the hex input from the palette', async () => {
    await openStoredProfile();
    await pressButton('More options');

    await userEvent.press(screen.getByRole('radio', { name: 'Teal' }));

    expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#155E63');
  });

  test('normalizes a typed code on blur', async () => {
    await openStoredProfile();
    await pressButton('More options');

    await fillField('Hex code', 'fc0 ');

    expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#FFCC00');
  });
});

describe('going back', () => {
  test('does not ask without changes', async () => {
    await openStoredProfile();

    await pressButton('Back');

    expect(
      screen.getByRole('heading', { name: 'Company profiles' }),
    ).toBeOnTheScreen();
  });

  test('keeps the changes on Keep editing', async () => {
    await openStoredProfile();
    await fillField('Company name', 'Acme');

    await triggerSystemBack();
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Company name')).toHaveDisplayValue(
      'Acme',
    );
  });

  test('discards the changes on Discard', async () => {
    await openStoredProfile();
    await fillField('Company name', 'Acme');

    await pressButton('Back');
    await pressButton('Discard');

    expect(
      await screen.findByRole('button', { name: /^Northline Studio/ }),
    ).toBeOnTheScreen();
  });
});

describe('deleting an unused profile', () => {
  test('returns to the empty list, even with unsaved changes', async () => {
    await openStoredProfile();
    await fillField('Company name', 'Acme');

    await pressButton('Delete');
    await screen.findByText('Delete Northline Studio?');
    await pressButton('Delete');

    expect(
      await screen.findByRole('heading', { name: 'Create your first profile' }),
    ).toBeOnTheScreen();
  });

  test('keeps the profile on Cancel', async () => {
    const { selectRows } = await openStoredProfile();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await selectRows('SELECT id FROM companyProfile')).toHaveLength(1);
  });
});
