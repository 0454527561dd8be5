import {
  calculateLineNet,
  calculateTotals,
  getDisplayTotals,
} from '../../src/domain/totals';

const createLine = (unitPrice, fields) => ({
  quantity: '1',
  unitPrice,
  discountPct: '0',
  ...fields,
});

test('returns every figure of a simple proposal', () => {
  const lineItems = [
    createLine(15000, { quantity: '2' }),
    createLine(10000, { discountPct: '10' }),
  ];

  expect(calculateTotals({ taxRate: '20', lineItems })).toEqual({
    subtotal: 39000,
    discountTotal: 1000,
    appliedDiscountAmount: 0,
    taxTotal: 7800,
    total: 46800,
    taxBreakdown: [
      { name: null, rate: '20', taxableAmount: 39000, taxAmount: 7800 },
    ],
    sectionSubtotals: {},
    recurringTotals: [],
    installmentAmounts: [],
  });
});

test.each([
  ['4.1', 1995, '0', 8180],
  ['1', 1295, '30', 907],
  ['0.8333', 10000, '0', 8333],
  ['1.5', 8050, '12.5', 10566],
])(
  'rounds %s × %d less %s%% half-up to %d',
  (quantity, unitPrice, discountPct, expectedNet) => {
    expect(calculateLineNet({ quantity, unitPrice, discountPct })).toBe(
      expectedNet,
    );
  },
);

test.each([
  ['1', 818000, '0', '9.975', 81596, 899596],
  ['1', 41000, '0', '6.35', 2604, 43604],
  ['1.5', 8050, '12.5', '5.5', 581, 11147],
  ['3', 1235, '0', '10', 371, 4076],
  ['3', 4500, '40', '21', 1701, 9801],
  ['12', 750000000000, '0', '11', 990000000000, 9990000000000],
])(
  'taxes %s × %d less %s%% at %s%%',
  (quantity, unitPrice, discountPct, taxRate, taxTotal, total) => {
    const lineItems = [createLine(unitPrice, { quantity, discountPct })];

    expect(calculateTotals({ taxRate, lineItems })).toMatchObject({
      taxTotal,
      total,
    });
  },
);

describe('overall discount', () => {
  const proposal = { taxRate: '20', lineItems: [createLine(10000)] };

  test('takes a percentage off before tax', () => {
    expect(
      calculateTotals({ ...proposal, overallDiscountPct: '12.5' }),
    ).toMatchObject({
      appliedDiscountAmount: 1250,
      taxTotal: 1750,
      total: 10500,
    });
  });

  test('caps an amount at the subtotal', () => {
    expect(
      calculateTotals({ ...proposal, overallDiscountAmount: 25000 }),
    ).toMatchObject({
      appliedDiscountAmount: 10000,
      total: 0,
    });
  });
});

describe('optional lines', () => {
  const proposal = {
    taxRate: '0',
    sections: [{ id: 'build', title: 'Build' }],
    lineItems: [
      createLine(10000, { id: 'site', sectionId: 'build' }),
      createLine(2500, { id: 'photos', sectionId: 'build', isOptional: true }),
    ],
  };

  test('are left out of the total and the section subtotal', () => {
    expect(calculateTotals(proposal)).toMatchObject({
      total: 10000,
      sectionSubtotals: { build: 10000 },
    });
  });

  test('count once they are selected', () => {
    expect(calculateTotals(proposal, ['photos'])).toMatchObject({
      total: 12500,
      sectionSubtotals: { build: 12500 },
    });
  });
});

describe('recurring lines', () => {
  const monthlyLine = createLine(12000, { billingPeriod: 'month' });

  test('are totaled apart, without the overall discount', () => {
    const lineItems = [createLine(10000), monthlyLine];

    expect(
      calculateTotals({ taxRate: '20', overallDiscountPct: '50', lineItems }),
    ).toMatchObject({
      total: 6000,
      recurringTotals: [
        { billingPeriod: 'month', subtotal: 12000, total: 14400 },
      ],
    });
  });

  test('replace the displayed total when nothing else is charged', () => {
    const totals = calculateTotals({ taxRate: '20', lineItems: [monthlyLine] });

    expect(getDisplayTotals(totals)).toEqual([
      { amount: 14400, billingPeriod: 'month' },
    ]);
  });
});

test.each([
  [
    ['50', '50'],
    [5001, 5000],
  ],
  [
    ['33.333', '33.333', '33.334'],
    [3334, 3333, 3334],
  ],
  [['40', '40'], []],
])(
  'splits 100.01 by the percentages %j into %j',
  (percents, expectedAmounts) => {
    const installments = percents.map(percent => ({
      label: 'Payment',
      percent,
    }));

    const totals = calculateTotals({
      taxRate: '0',
      installments,
      lineItems: [createLine(10001)],
    });

    expect(totals.installmentAmounts).toEqual(expectedAmounts);
  },
);
