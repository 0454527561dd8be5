import Big from 'big.js';
import fc from 'fast-check';
import { calculateLineNet, calculateTotals } from '../../src/domain/totals';
import {
  lineItemArbitrary,
  percentArbitrary,
  PROPERTY_OPTIONS,
} from '../support/arbitraries';

const QUANTITY_SCALE = 10000n;
const HUNDRED_PERCENT = 100000n;

const toScaledInteger = decimal => BigInt(decimal.replace('.', ''));
const divideHalfUp = (dividend, divisor) =>
  (2n * dividend + divisor) / (2n * divisor);

function calculateExpectedTotals(lineItems, taxRate) {
  let subtotal = 0n;
  for (const { quantity, unitPrice, discountPct } of lineItems) {
    const scaledNet =
      toScaledInteger(quantity) *
      BigInt(unitPrice) *
      (HUNDRED_PERCENT - toScaledInteger(discountPct));
    subtotal += divideHalfUp(scaledNet, QUANTITY_SCALE * HUNDRED_PERCENT);
  }
  const taxTotal = divideHalfUp(
    subtotal * toScaledInteger(taxRate),
    HUNDRED_PERCENT,
  );
  return {
    subtotal: Number(subtotal),
    taxTotal: Number(taxTotal),
    total: Number(subtotal + taxTotal),
  };
}

test('equals an independent BigInt calculation when no pricing extension is used', () => {
  const property = fc.property(
    fc.array(lineItemArbitrary),
    percentArbitrary,
    (lineItems, taxRate) => {
      expect(calculateTotals({ taxRate, lineItems })).toMatchObject(
        calculateExpectedTotals(lineItems, taxRate),
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a line’s net is exact for quantities of up to 15 digits', () => {
  const lineArbitrary = fc.record({
    quantity: fc
      .bigInt({ min: 1n, max: BigInt(1e15) })
      .map(scaled => Big(`${scaled}e-4`).toFixed(4)),
    unitPrice: fc.integer({ min: 0, max: 1000 }),
    discountPct: percentArbitrary,
  });

  const property = fc.property(lineArbitrary, line => {
    expect(calculateLineNet(line)).toBe(
      calculateExpectedTotals([line], '0').subtotal,
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('does not depend on the order of the lines', () => {
  const extensionArbitrary = fc.record({
    taxRate: fc.constantFrom(null, '0', '5.5', '10'),
    isOptional: fc.boolean(),
    billingPeriod: fc.constantFrom(null, null, 'month', 'year'),
    sortKey: fc.integer(),
  });
  const proposalArbitrary = fc.record({
    taxRate: percentArbitrary,
    secondTaxRate: fc.option(percentArbitrary),
    overallDiscountPct: fc.option(percentArbitrary),
    pricesIncludeTax: fc.boolean(),
    lineItems: fc.array(
      fc
        .tuple(lineItemArbitrary, extensionArbitrary)
        .map(([line, extension]) => ({ ...line, ...extension })),
    ),
  });

  const property = fc.property(proposalArbitrary, proposal => {
    const lineItems = [...proposal.lineItems].sort(
      (first, second) => first.sortKey - second.sortKey,
    );
    expect(calculateTotals({ ...proposal, lineItems })).toEqual(
      calculateTotals(proposal),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
