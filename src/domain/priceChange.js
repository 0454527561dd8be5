import { toMajorUnits, toMinorUnits } from './money';

/** Returns the same displayed figure in `newCurrency`'s minor units, rounded half-up. */
export function rescaleAmount(amount, oldCurrency, newCurrency) {
  return toMinorUnits(toMajorUnits(amount, oldCurrency), newCurrency);
}

/** Returns the first non-zero amount that the author entered, or null. */
export function findFirstPrice({ lineItems, overallDiscountAmount }) {
  const pricedLineItem = lineItems.find(({ unitPrice }) => unitPrice > 0);
  return pricedLineItem?.unitPrice ?? overallDiscountAmount;
}

/** True when `pricing` has prices that would mean something else under `nextPricing`. */
export function changesPriceMeaning(pricing, nextPricing) {
  return (
    Boolean(findFirstPrice(pricing)) &&
    (nextPricing.currency !== pricing.currency ||
      nextPricing.pricesIncludeTax !== pricing.pricesIncludeTax)
  );
}

/** Returns `lineItems` and `overallDiscountAmount` with their displayed figures kept in `newCurrency`. */
export function rescalePrices(pricing, newCurrency) {
  const { currency, lineItems, overallDiscountAmount } = pricing;
  if (newCurrency === currency) return { lineItems, overallDiscountAmount };
  return {
    lineItems: lineItems.map(lineItem => ({
      ...lineItem,
      unitPrice: rescaleAmount(lineItem.unitPrice, currency, newCurrency),
    })),
    overallDiscountAmount:
      overallDiscountAmount &&
      rescaleAmount(overallDiscountAmount, currency, newCurrency),
  };
}
