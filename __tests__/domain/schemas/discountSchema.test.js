import { createFormatter } from '../../../src/domain/formatter';
import {
  createDiscountSchema,
  toDiscountFields,
} from '../../../src/domain/schemas/discountSchema';

const formatter = createFormatter({ locale: 'en-US', decimalSeparator: '.' });
const schema = createDiscountSchema(formatter, 'USD', 200_00);

test.each([
  ['percent', '12.5%', '12.5', null],
  ['amount', '$200', null, 200_00],
  ['percent', '0', null, null],
  ['amount', '', null, null],
])(
  'stores the %s "%s" in at most one field',
  (type, discount, overallDiscountPct, overallDiscountAmount) => {
    const values = schema.validateSync({ type, discount });

    expect(toDiscountFields(values, 'USD')).toEqual({
      overallDiscountPct,
      overallDiscountAmount,
    });
  },
);

test.each([
  ['percent', '100.001', 'tooLarge'],
  ['amount', '200.01', 'discountAboveSubtotal'],
])('rejects the %s "%s" with %s', async (type, discount, code) => {
  await expect(schema.validate({ type, discount })).rejects.toMatchObject({
    errors: [{ code }],
  });
});
