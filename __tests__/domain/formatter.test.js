import fc from 'fast-check';
import { CURRENCIES } from '../../src/domain/currencies';
import { parseDecimalInput } from '../../src/domain/decimalInput';
import { createFormatter } from '../../src/domain/formatter';
import { toMinorUnits } from '../../src/domain/money';
import { PROPERTY_OPTIONS } from '../support/arbitraries';

test.each([
  ['en-GB', 1384800, 'GBP', '£13,848.00'],
  ['de-DE', 1384800, 'EUR', '13.848,00\u00a0€'],
  ['en-US', 4076, 'JPY', '¥4,076'],
  ['en-US', 1250, 'BHD', 'BHD\u00a01.250'],
  ['en-US', 99999999999999, 'USD', '$999,999,999,999.99'],
])('formats money in %s: %d %s', (locale, amount, currency, expectedText) => {
  expect(createFormatter({ locale }).formatMoney(amount, currency)).toBe(
    expectedText,
  );
});

test('keeps all four decimals of a quantity', () => {
  expect(createFormatter({ locale: 'en-US' }).formatDecimal('0.8333')).toBe(
    '0.8333',
  );
});

test('keeps all three decimals of a rate', () => {
  expect(createFormatter({ locale: 'en-CA' }).formatPercent('9.975')).toBe(
    '9.975%',
  );
});

test.each([
  ['en-GB', 'PP', '9 Jan 2027'],
  ['en-US', 'PP', 'Jan 9, 2027'],
  ['de-AT', 'PPP', '9. Januar 2027'],
  ['pt-BR', 'dd/MM/yyyy', '09/01/2027'],
])('formats a date in %s as %s', (locale, dateFormat, expectedText) => {
  expect(createFormatter({ locale, dateFormat }).formatDate('2027-01-09')).toBe(
    expectedText,
  );
});

test('formats any amount so that it parses back to itself', () => {
  const formatters = Object.entries({
    'en-US': '.',
    'en-IN': '.',
    'es-ES': ',',
    'es-MX': '.',
    'fr-FR': ',',
    'fr-CA': ',',
    'de-DE': ',',
    'de-CH': '.',
    'it-IT': ',',
    'pt-BR': ',',
  }).map(([locale, decimalSeparator]) =>
    createFormatter({ locale, decimalSeparator }),
  );

  const property = fc.property(
    fc.constantFrom(...formatters),
    fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
    fc.oneof(fc.nat(2000000), fc.integer({ min: 0, max: 1e14 })),
    (formatter, currency, amount) => {
      const text = formatter.formatMoney(amount, currency);
      const { value } = parseDecimalInput(
        text,
        formatter.getMoneyInputFormat(currency),
      );
      expect(toMinorUnits(value, currency)).toBe(amount);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
