import { createFormatter } from '../../../src/domain/formatter';
import {
  createMoneySchema,
  createPercentSchema,
  createQuantitySchema,
} from '../../../src/domain/schemas/numberSchemas';

const formatter = createFormatter({ locale: 'en-US', decimalSeparator: '.' });
const SCHEMAS = {
  quantity: createQuantitySchema(formatter),
  percent: createPercentSchema(formatter),
  price: createMoneySchema(formatter, 'USD'),
};

test.each([
  ['quantity', '1,5', '1.5'],
  ['percent', '', null],
  ['price', '$1,500', '1500'],
])('casts the %s %j to %j', async (schemaName, text, expectedValue) => {
  await expect(SCHEMAS[schemaName].validate(text)).resolves.toBe(expectedValue);
});

test.each([
  ['quantity', '', { code: 'required' }],
  ['quantity', '0.00', { code: 'notPositive' }],
  [
    'quantity',
    '1,500',
    { code: 'ambiguousNumber', integer: '1500', decimal: '1.5' },
  ],
  ['percent', '100.001', { code: 'tooLarge', max: '100%' }],
  ['percent', '1.2345', { code: 'tooManyDecimals', maxFractionDigits: 3 }],
  [
    'price',
    '1000000000000.01',
    { code: 'tooLarge', max: '$1,000,000,000,000.00' },
  ],
])('rejects the %s %j with %j', async (schemaName, text, message) => {
  await expect(SCHEMAS[schemaName].validate(text)).rejects.toMatchObject({
    errors: [message],
  });
});
