import fc from 'fast-check';

/** A fixed seed makes a failure reproducible. Set TEST_SEED to explore other inputs. */
export const PROPERTY_OPTIONS = {
  seed: Number(process.env.TEST_SEED ?? 20270109),
  numRuns: 300,
};

/** Generates a decimal string with `fractionDigits` decimals, from a scaled integer in `range`. */
function createDecimalArbitrary(fractionDigits, range) {
  return fc
    .integer(range)
    .map(scaled => (scaled / 10 ** fractionDigits).toFixed(fractionDigits));
}

export const percentArbitrary = createDecimalArbitrary(3, {
  min: 0,
  max: 100000,
});

export const lineItemArbitrary = fc.record({
  quantity: createDecimalArbitrary(4, { min: 1, max: 10000000 }),
  unitPrice: fc.integer({ min: 0, max: 1000000000 }),
  discountPct: percentArbitrary,
});
