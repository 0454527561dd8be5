import fc from 'fast-check';
import {
  allocateAmount,
  toMajorUnits,
  toMinorUnits,
} from '../../src/domain/money';
import { PROPERTY_OPTIONS } from '../support/arbitraries';

const AMOUNTS = [
  ['19.99', 'USD', 1999],
  ['1235', 'JPY', 1235],
  ['1.250', 'BHD', 1250],
];

test.each(AMOUNTS)(
  'converts %s %s to %d minor units',
  (decimal, currency, amount) => {
    expect(toMinorUnits(decimal, currency)).toBe(amount);
  },
);

test.each(AMOUNTS)(
  'converts to %s %s from %d minor units',
  (decimal, currency, amount) => {
    expect(toMajorUnits(amount, currency)).toBe(decimal);
  },
);

describe('allocateAmount', () => {
  test.each([
    ['gives a tie to the lower index', 100, [1, 1, 1], [34, 33, 33]],
    ['gives the extra unit to the largest remainder', 10, [1, 2], [3, 7]],
    ['gives zeros for an amount of 0', 0, [0, 0], [0, 0]],
  ])('%s', (_behavior, amount, weights, expectedParts) => {
    expect(allocateAmount(amount, weights)).toEqual(expectedParts);
  });

  test('returns parts that sum to the amount', () => {
    const amountArbitrary = fc.integer({ min: 1, max: 1e14 });

    const property = fc.property(
      amountArbitrary,
      fc.array(amountArbitrary, { minLength: 1 }),
      (amount, weights) => {
        expect(
          allocateAmount(amount, weights).reduce((sum, part) => sum + part),
        ).toBe(amount);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
