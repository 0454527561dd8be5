import { createFormatter } from '../../../src/domain/formatter';
import { LINE_ITEM_DEFAULTS } from '../../../src/domain/proposal';
import {
  calculateTypedLineTotal,
  createLineItemSchema,
  toLineItem,
  toLineItemFormValues,
} from '../../../src/domain/schemas/lineItemSchema';

const formatter = createFormatter({ locale: 'de-DE', decimalSeparator: ',' });
const schema = createLineItemSchema(formatter, 'EUR');
const lineItem = { ...LINE_ITEM_DEFAULTS, id: 'line-1', description: 'Design' };

async function submitForm(typedValues) {
  const values = await schema.validate({
    ...toLineItemFormValues(lineItem, 'EUR', formatter),
    ...typedValues,
  });
  return toLineItem(values, 'EUR');
}

test.each([
  {},
  { quantity: '1.125', unit: 'hours', unitPrice: 8050, discountPct: '12.5' },
  { taxRate: '0', secondTaxRate: '0' },
  { taxRate: '5.5' },
  { taxRate: '5', secondTaxRate: '9.975' },
  {
    details: 'One\n\nTwo',
    sectionId: 'section-1',
    isOptional: true,
    billingPeriod: 'year',
  },
])('returns %j unchanged from an untouched form', async fields => {
  const original = { ...lineItem, ...fields };

  const saved = await submitForm(
    toLineItemFormValues(original, 'EUR', formatter),
  );

  expect(saved).toEqual(original);
});

test.each([
  ['default', { taxRate: null, secondTaxRate: null }],
  ['none', { taxRate: '0', secondTaxRate: '0' }],
])(
  'ignores the hidden rate text in tax mode %s',
  async (taxMode, expectedRates) => {
    const saved = await submitForm({ taxMode, taxRate: 'abc' });

    expect(saved).toMatchObject(expectedRates);
  },
);

test.each([
  ['description', 'required', { description: '  ' }],
  ['description', 'tooLong', { description: 'x'.repeat(201) }],
  ['details', 'tooLong', { details: 'x'.repeat(5001) }],
  ['quantity', 'notPositive', { quantity: '0' }],
  ['unitPrice', 'signedNumber', { unitPrice: '-1200' }],
  ['discountPct', 'tooLarge', { discountPct: '101' }],
  ['taxRate', 'tooLarge', { taxMode: 'custom', taxRate: '101' }],
])('rejects %s with %s', async (path, code, typedValues) => {
  await expect(submitForm(typedValues)).rejects.toMatchObject({
    path,
    errors: [{ code }],
  });
});

test.each([
  [
    { quantity: '1,5', unitPrice: '80,50', discountPct: '12,5' },
    { gross: 12075, net: 10566 },
  ],
  [
    { quantity: '1', unitPrice: '', discountPct: '' },
    { gross: 0, net: 0 },
  ],
  [{ quantity: '', unitPrice: '5', discountPct: '' }, null],
  [{ quantity: '1', unitPrice: '5', discountPct: 'ten' }, null],
  [{ quantity: '999999999', unitPrice: '999999999,99', discountPct: '' }, null],
])('calculates the total of the typed texts %j', (texts, expectedTotal) => {
  expect(calculateTypedLineTotal(texts, 'EUR', formatter)).toEqual(
    expectedTotal,
  );
});
