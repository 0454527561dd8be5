import isoCurrencies from 'currency-codes/data';

const FALLBACK_CURRENCY = 'USD';

// Precious metals, fund and accounting units, and test codes.
const NON_CIRCULATING_CODES =
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  );

// Withdrawn since the ISO 4217 edition that currency-codes ships.
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];

// Introduced since that edition.
const CARIBBEAN_GUILDER = { code: 'XCG', digits: 2 };

/**
 * Every circulating ISO 4217 currency as `{ code, fractionDigits }`, ordered by code.
 * After changing the list, run scripts/generateCurrencyNames.js.
 */
export const CURRENCIES = [...isoCurrencies, CARIBBEAN_GUILDER]
  .filter(
    ({ code }) =>
      !NON_CIRCULATING_CODES.includes(code) && !WITHDRAWN_CODES.includes(code),
  )
  .map(({ code, digits }) => ({ code, fractionDigits: digits }))
  .sort((first, second) => (first.code < second.code ? -1 : 1));

const currenciesByCode = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export function isCurrencyCode(code) {
  return currenciesByCode.has(code);
}

export function getFractionDigits(currency) {
  return currenciesByCode.get(currency).fractionDigits;
}

export function getRegionCurrency({ currencyCode }) {
  return isCurrencyCode(currencyCode) ? currencyCode : FALLBACK_CURRENCY;
}
