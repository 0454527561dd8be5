import {
  formatDecimalInput,
  parseDecimalInput,
} from '../../src/domain/decimalInput';

const FORMATS = {
  usPrice: {
    decimalSeparator: '.',
    minFractionDigits: 2,
    maxFractionDigits: 2,
    unitSymbols: ['USD', '$'],
  },
  brazilPrice: {
    decimalSeparator: ',',
    minFractionDigits: 2,
    maxFractionDigits: 2,
    unitSymbols: ['BRL', '$', 'R$'],
  },
  yenPrice: { decimalSeparator: '.', maxFractionDigits: 0 },
  kuwaitPrice: { decimalSeparator: '٫', maxFractionDigits: 3 },
  saudiPrice: { decimalSeparator: '٫', maxFractionDigits: 2 },
  usQuantity: { decimalSeparator: '.', maxFractionDigits: 4 },
  germanQuantity: { decimalSeparator: ',', maxFractionDigits: 4 },
  germanPercent: {
    decimalSeparator: ',',
    maxFractionDigits: 3,
    unitSymbols: ['%'],
  },
};

test.each([
  ['19.99', 'usPrice', '19.99'],
  ['  19.99 ', 'usPrice', '19.99'],
  ['.5', 'usPrice', '0.5'],
  ['5.', 'usPrice', '5'],
  ['007', 'usPrice', '7'],
  ['80,50', 'usPrice', '80.5'],
  ['$ 1,234.50', 'usPrice', '1234.5'],
  ['12 usd', 'usPrice', '12'],
  ['1.234,50', 'usPrice', '1234.5'],
  ['1,500', 'usPrice', '1500'],
  ['1,234,567', 'usPrice', '1234567'],
  ['12,34,567', 'usPrice', '1234567'],
  ['1\u202f234', 'usPrice', '1234'],
  ["1'234’567.5", 'usPrice', '1234567.5'],
  ['１２．５', 'usPrice', '12.5'],
  ['١٬٢٣٤٫٥', 'usPrice', '1234.5'],
  ['۱۲', 'usPrice', '12'],
  ['R$ 1.500', 'brazilPrice', '1500'],
  ['1,235', 'yenPrice', '1235'],
  ['١٫٥٠٠', 'kuwaitPrice', '1.5'],
  ['1.500', 'usQuantity', '1.5'],
  ['0,500', 'usQuantity', '0.5'],
  ['1 500', 'usQuantity', '1500'],
  ['1,5', 'germanQuantity', '1.5'],
  ['1,500', 'germanQuantity', '1.5'],
  ['12,5 %', 'germanPercent', '12.5'],
])('reads %j in a %s field as %s', (text, formatName, value) => {
  expect(parseDecimalInput(text, FORMATS[formatName])).toEqual({ value });
});

test.each([
  [' ', 'usPrice', 'required'],
  ['.', 'usPrice', 'invalidNumber'],
  ['1.2.3', 'usPrice', 'invalidNumber'],
  ['12 50', 'usPrice', 'invalidNumber'],
  ['0,123,456', 'usPrice', 'invalidNumber'],
  ['1,234.567,890', 'usPrice', 'invalidNumber'],
  ['1e3', 'usPrice', 'invalidNumber'],
  ['10²', 'usQuantity', 'invalidNumber'],
  ['€12', 'usPrice', 'invalidNumber'],
  ['12 hours', 'usQuantity', 'invalidNumber'],
  ['-5', 'usPrice', 'signedNumber'],
  ['+5', 'usPrice', 'signedNumber'],
  ['1.500', 'usPrice', 'tooManyDecimals'],
  ['١٫٥٠٠', 'saudiPrice', 'tooManyDecimals'],
  ['0.83333', 'usQuantity', 'tooManyDecimals'],
  ['4.5', 'yenPrice', 'notAnInteger'],
])('rejects %j in a %s field as %s', (text, formatName, error) => {
  expect(parseDecimalInput(text, FORMATS[formatName])).toEqual({ error });
});

test('offers both readings of an ambiguous separator', () => {
  expect(parseDecimalInput('1,500', FORMATS.usQuantity)).toEqual({
    error: 'ambiguousNumber',
    readings: ['1500', '1.5'],
  });
});

test.each([
  ['80.5', 'brazilPrice', '80,50'],
  ['0.8333', 'usQuantity', '0.8333'],
  ['1500', 'yenPrice', '1500'],
  [null, 'usPrice', ''],
])('shows %s in a %s field as %j', (decimal, formatName, expectedText) => {
  expect(formatDecimalInput(decimal, FORMATS[formatName])).toBe(expectedText);
});
