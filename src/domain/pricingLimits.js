import { MAX_AMOUNT, MAX_LINE_ITEM_COUNT } from './limits';
import { exceedsAmountLimit } from './totals';

/** Returns the validation message `{ code, max }` of the limit that `pricing` exceeds, or null. */
export function findLimitError(pricing, formatter) {
  const { lineItems, currency, overallDiscountAmount } = pricing;
  if (lineItems.length > MAX_LINE_ITEM_COUNT) {
    return { code: 'tooManyLineItems', max: MAX_LINE_ITEM_COUNT };
  }
  const isAmountTooLarge =
    overallDiscountAmount > MAX_AMOUNT ||
    lineItems.some(({ unitPrice }) => unitPrice > MAX_AMOUNT) ||
    exceedsAmountLimit(pricing);
  return isAmountTooLarge
    ? {
        code: 'amountTooLarge',
        max: formatter.formatMoney(MAX_AMOUNT, currency),
      }
    : null;
}
