import { createFormatter } from '../../../src/domain/formatter';
import { PROFILE_DEFAULTS } from '../../../src/domain/profile';
import {
  createProfileSchema,
  toProfileFields,
  toProfileFormValues,
} from '../../../src/domain/schemas/profileSchema';

const formatter = createFormatter({ locale: 'en-DE', decimalSeparator: ',' });
const schema = createProfileSchema(formatter);
const MINIMAL_PROFILE = { ...PROFILE_DEFAULTS, name: 'Northline Studio' };

async function submitForm(typedValues, profile = MINIMAL_PROFILE) {
  const values = { ...toProfileFormValues(profile, formatter), ...typedValues };
  return toProfileFields(await schema.validate(values));
}

test('casts the blank fields of a new profile to their defaults', async () => {
  expect(await submitForm({})).toEqual({
    ...MINIMAL_PROFILE,
    pickedLogoUri: null,
  });
});

test('preserves every field of an unchanged profile', async () => {
  const profile = {
    name: 'Atelier Boréal',
    logoUri: 'logo.png',
    addressLines: ['12 rue Peel', 'Montréal'],
    taxId: '123456789 RT0001',
    email: 'bonjour@boreal.example',
    phone: '514 555 0100',
    website: 'boreal.example',
    currency: 'CAD',
    defaultTaxRate: '5',
    taxName: 'GST',
    secondTaxName: 'QST',
    secondTaxRate: '9.975',
    pricesIncludeTax: true,
    taxNote: 'Registered in Quebec',
    defaultTerms: 'Net 30',
    paymentDetails: 'Interac',
    brandColor: '#155E63',
    legalFooter: 'NEQ 1170000000',
    isDefault: true,
  };

  expect(await submitForm({}, profile)).toEqual({
    ...profile,
    pickedLogoUri: null,
  });
});

test.each([
  [{ name: ' Acme ' }, { name: 'Acme' }],
  [
    { address: ' 1 High St \r\n\r\nBath\n' },
    { addressLines: ['1 High St', 'Bath'] },
  ],
  [{ email: 'hi@acme.example ' }, { email: 'hi@acme.example' }],
  [{ taxRate: '' }, { defaultTaxRate: '0' }],
  [{ taxRate: '7,7 %' }, { defaultTaxRate: '7.7' }],
  [{ brandColor: 'fc0' }, { brandColor: '#FFCC00' }],
  [{ brandColor: ' ' }, { brandColor: '#0B1B32' }],
])('casts %j to %j', async (typedValues, expectedFields) => {
  expect(await submitForm(typedValues)).toMatchObject(expectedFields);
});

test.each([
  ['name', 'required', '  '],
  ['name', 'tooLong', 'x'.repeat(81)],
  ['email', 'invalidEmail', 'hi@acme'],
  ['taxRate', 'tooLarge', '101'],
  ['taxRate', 'invalidNumber', 'twenty'],
  ['secondTaxRate', 'signedNumber', '-5'],
  ['brandColor', 'invalidColor', '#12345'],
  ['legalFooter', 'tooLong', 'x'.repeat(20001)],
])('rejects %s with the code %s', async (fieldName, code, text) => {
  await expect(submitForm({ [fieldName]: text })).rejects.toMatchObject({
    path: fieldName,
    message: { code },
  });
});
