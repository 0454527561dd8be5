import { getRegionCurrency, isCurrencyCode } from '../../src/domain/currencies';

test.each([
  ['EUR', true],
  ['XOF', true],
  ['XCG', true],
  ['XAU', false],
  ['XTS', false],
  ['USN', false],
  ['BGN', false],
])('treats %s as circulating: %s', (code, expectedResult) => {
  expect(isCurrencyCode(code)).toBe(expectedResult);
});

test.each([
  ['JPY', 'JPY'],
  [null, 'USD'],
])('takes the device currency %s as %s', (currencyCode, expectedCurrency) => {
  expect(getRegionCurrency({ currencyCode })).toBe(expectedCurrency);
});
