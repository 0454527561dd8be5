import { mixed, object } from 'yup';
import { formatDecimalInput } from '../decimalInput';
import { toMinorUnits } from '../money';
import { formatAmountInput } from './lineItemSchema';
import { createMoneySchema, createPercentSchema } from './numberSchemas';

export const DISCOUNT_TYPES = { PERCENT: 'percent', AMOUNT: 'amount' };

export const NO_DISCOUNT = {
  overallDiscountPct: null,
  overallDiscountAmount: null,
};

/** Validates the overall discount form. `subtotal` is in minor units. */
export function createDiscountSchema(formatter, currency, subtotal) {
  const amountSchema = createMoneySchema(formatter, currency).test(
    'withinSubtotal',
    { code: 'discountAboveSubtotal' },
    amount => amount === null || toMinorUnits(amount, currency) <= subtotal,
  );
  return object({
    type: mixed(),
    discount: mixed().when('type', {
      is: DISCOUNT_TYPES.AMOUNT,
      then: () => amountSchema,
      otherwise: () => createPercentSchema(formatter),
    }),
  });
}

/** Returns the proposal's discount fields. A blank or zero discount is no discount. */
export function toDiscountFields({ type, discount }, currency) {
  if (discount === null || discount === '0') return NO_DISCOUNT;
  return type === DISCOUNT_TYPES.AMOUNT
    ? {
        ...NO_DISCOUNT,
        overallDiscountAmount: toMinorUnits(discount, currency),
      }
    : { ...NO_DISCOUNT, overallDiscountPct: discount };
}

export function toDiscountFormValues(
  { currency, overallDiscountPct, overallDiscountAmount },
  formatter,
) {
  if (overallDiscountAmount) {
    return {
      type: DISCOUNT_TYPES.AMOUNT,
      discount: formatAmountInput(overallDiscountAmount, currency, formatter),
    };
  }
  return {
    type: DISCOUNT_TYPES.PERCENT,
    discount: formatDecimalInput(
      overallDiscountPct,
      formatter.percentInputFormat,
    ),
  };
}
