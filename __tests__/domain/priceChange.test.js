import {
  changesPriceMeaning,
  rescalePrices,
} from '../../src/domain/priceChange';

const pricing = {
  currency: 'USD',
  taxRate: '0',
  pricesIncludeTax: false,
  overallDiscountAmount: null,
  lineItems: [{ unitPrice: 0 }, { unitPrice: 1250 }],
};

test.each([
  ['USD', 1250, 'EUR', 1250],
  ['USD', 1250, 'JPY', 13],
  ['USD', 1249, 'JPY', 12],
  ['USD', 1250, 'BHD', 12500],
  ['JPY', 1235, 'USD', 123500],
  ['BHD', 12505, 'USD', 1251],
])(
  'keeps the displayed figure from %s %d to %s',
  (currency, amount, newCurrency, expectedAmount) => {
    const changes = rescalePrices(
      {
        currency,
        lineItems: [{ unitPrice: amount }],
        overallDiscountAmount: amount,
      },
      newCurrency,
    );

    expect(changes).toEqual({
      lineItems: [{ unitPrice: expectedAmount }],
      overallDiscountAmount: expectedAmount,
    });
  },
);

test('keeps an absent overall discount absent', () => {
  expect(rescalePrices(pricing, 'JPY').overallDiscountAmount).toBeNull();
});

test.each([
  [{ currency: 'EUR' }, true],
  [{ pricesIncludeTax: true }, true],
  [{ taxRate: '20' }, false],
])('reports whether %j changes the meaning of prices', (changes, expected) => {
  expect(changesPriceMeaning(pricing, { ...pricing, ...changes })).toBe(
    expected,
  );
});

test.each([
  [null, false],
  [500, true],
])(
  'with only unpriced lines, counts overallDiscountAmount=%s as a price: %s',
  (overallDiscountAmount, expected) => {
    const unpriced = {
      ...pricing,
      lineItems: [{ unitPrice: 0 }],
      overallDiscountAmount,
    };

    expect(
      changesPriceMeaning(unpriced, { ...unpriced, currency: 'EUR' }),
    ).toBe(expected);
  },
);
