import { MAX_AMOUNT, MAX_LINE_ITEM_COUNT } from './limits';
import { sumBy } from './objects';
import { calculateTotals } from './totals';

// Two taxes of 100% triple the lines' sum, and the fourth part covers rounding.
const MAX_SAFE_GROSS_SUM = MAX_AMOUNT / 4;

/** Checks with every option selected, so that no acceptance can exceed MAX_AMOUNT later. */
function exceedsTotalLimit(pricing) {
  const { lineItems } = pricing;
  const grossSum = sumBy(
    lineItems,
    ({ quantity, unitPrice }) => Number(quantity) * unitPrice,
  );
  if (grossSum <= MAX_SAFE_GROSS_SUM) return false;

  const totals = calculateTotals(
    pricing,
    lineItems.map(({ id }) => id),
  );
  return [totals, ...totals.recurringTotals].some(
    ({ subtotal, discountTotal, total }) =>
      Math.max(subtotal + discountTotal, total) > MAX_AMOUNT,
  );
}

/** True when the overall discount, a price or a total is above MAX_AMOUNT. */
export function exceedsAmountLimit(pricing) {
  return (
    pricing.overallDiscountAmount > MAX_AMOUNT ||
    pricing.lineItems.some(({ unitPrice }) => unitPrice > MAX_AMOUNT) ||
    exceedsTotalLimit(pricing)
  );
}

/** Returns the validation message `{ code, max }` of the limit that `pricing` exceeds, or null. */
export function findLimitError(pricing, formatter) {
  if (pricing.lineItems.length > MAX_LINE_ITEM_COUNT) {
    return { code: 'tooManyLineItems', max: MAX_LINE_ITEM_COUNT };
  }
  if (exceedsAmountLimit(pricing)) {
    const max = formatter.formatMoney(MAX_AMOUNT, pricing.currency);
    return { code: 'amountTooLarge', max };
  }
  return null;
}
