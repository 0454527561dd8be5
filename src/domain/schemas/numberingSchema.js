import { object, string } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits';
import { createDecimalSchema } from './numberSchemas';

/** Twelve digits hold a date-based number such as 202701090001. */
const MAX_NEXT_NUMBER = 10 ** 12 - 1;

// A trailing space is kept, because it separates "Quote " from the digits.
const numberPrefixSchema = string()
  .transform(text => text.trimStart())
  .max(MAX_TEXT_LENGTHS.numberPrefix, {
    code: 'tooLong',
    maxLength: MAX_TEXT_LENGTHS.numberPrefix,
  });

export function getNextNumberInputFormat(formatter) {
  return { ...formatter.quantityInputFormat, maxFractionDigits: 0 };
}

/** Casts to the settings `numberPrefix` and `nextNumber`. */
export function createNumberingSchema(formatter) {
  return object({
    numberPrefix: numberPrefixSchema,
    nextNumber: createDecimalSchema({
      inputFormat: getNextNumberInputFormat(formatter),
      max: MAX_NEXT_NUMBER,
      maxText: formatter.formatDecimal(MAX_NEXT_NUMBER),
      isRequired: true,
      isPositive: true,
    }).transform(decimal => Number(decimal)),
  });
}
