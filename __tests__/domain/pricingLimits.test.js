import { createSample } from '../../dev/samples/builders';
import { createFormatter } from '../../src/domain/formatter';
import { findLimitError } from '../../src/domain/pricingLimits';

const formatter = createFormatter({ locale: 'en-US', decimalSeparator: '.' });

function findContentError(content) {
  return findLimitError(createSample({ content }).content, formatter);
}

test.each([
  ['500 lines', { lineItems: Array(500).fill({}) }],
  ['a total of 10^14', { lineItems: [{ unitPrice: 1e14 }] }],
])('accepts %s', (_name, content) => {
  expect(findContentError(content)).toBeNull();
});

test('names the line limit for 501 lines', () => {
  expect(findContentError({ lineItems: Array(501).fill({}) })).toEqual({
    code: 'tooManyLineItems',
    max: 500,
  });
});

test.each([
  [
    'the sum of the lines',
    { lineItems: [{ unitPrice: 1e14 }, { unitPrice: 1 }] },
  ],
  ['the total with tax', { taxRate: '1', lineItems: [{ unitPrice: 1e14 }] }],
  [
    'the total with two taxes of 100%',
    {
      taxRate: '100',
      secondTaxRate: '100',
      lineItems: [{ unitPrice: 33_333_333_333_334 }],
    },
  ],
  [
    'the total with an option',
    { lineItems: [{ unitPrice: 1e14 }, { unitPrice: 1, isOptional: true }] },
  ],
  [
    'a price with a small quantity',
    { lineItems: [{ quantity: '0.1', unitPrice: 2e14 }] },
  ],
  [
    'a line before its discount',
    { lineItems: [{ quantity: '2', unitPrice: 1e14, discountPct: '100' }] },
  ],
  ['the overall discount', { overallDiscountAmount: 2e14 }],
])('names the amount limit for %s', (_name, content) => {
  expect(findContentError(content)).toEqual({
    code: 'amountTooLarge',
    max: '$1,000,000,000,000.00',
  });
});
