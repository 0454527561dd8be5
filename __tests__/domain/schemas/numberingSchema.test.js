import { createFormatter } from '../../../src/domain/formatter';
import { createNumberingSchema } from '../../../src/domain/schemas/numberingSchema';

const schema = createNumberingSchema(
  createFormatter({ locale: 'en-US', decimalSeparator: '.' }),
);

function validateNumbering(typedValues) {
  return schema.validate({
    numberPrefix: 'PR-',
    nextNumber: '1',
    ...typedValues,
  });
}

test.each([
  ['nextNumber', '0043', 43],
  ['nextNumber', '1,500', 1500],
  ['nextNumber', '202701090001', 202701090001],
  ['numberPrefix', ' Quote ', 'Quote '],
  ['numberPrefix', '  ', ''],
])('casts the %s %j to %j', async (fieldName, text, expectedValue) => {
  const numbering = await validateNumbering({ [fieldName]: text });

  expect(numbering[fieldName]).toBe(expectedValue);
});

test.each([
  ['nextNumber', '', { code: 'required' }],
  ['nextNumber', '0', { code: 'notPositive' }],
  ['nextNumber', '1.5', { code: 'notAnInteger' }],
  ['nextNumber', '1000000000000', { code: 'tooLarge', max: '999,999,999,999' }],
  ['numberPrefix', 'x'.repeat(21), { code: 'tooLong', maxLength: 20 }],
])('rejects the %s %j', async (fieldName, text, expectedMessage) => {
  await expect(validateNumbering({ [fieldName]: text })).rejects.toMatchObject({
    message: expectedMessage,
  });
});
