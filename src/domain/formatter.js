import { getFractionDigits } from './currencies';
import { formatCalendarDate } from './dateFormats';
import { toCalendarDate } from './dates';
import { PERCENT_FRACTION_DIGITS, QUANTITY_FRACTION_DIGITS } from './limits';

/**
 * Returns the formatter that screens and documents share. `decimalSeparator`
 * is the device region's and matters only for the input formats, which are the
 * options of `parseDecimalInput` and `formatDecimalInput`.
 */
export function createFormatter({ locale, dateFormat, decimalSeparator }) {
  const decimalFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: QUANTITY_FRACTION_DIGITS,
  });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: PERCENT_FRACTION_DIGITS,
  });
  // Constructing an Intl.NumberFormat is a slow native call under Hermes.
  const moneyFormats = new Map();

  function getMoneyFormat(currency) {
    if (!moneyFormats.has(currency)) {
      const fractionDigits = getFractionDigits(currency);
      const moneyFormat = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
      moneyFormats.set(currency, moneyFormat);
    }
    return moneyFormats.get(currency);
  }

  function formatMoney(amount, currency) {
    return getMoneyFormat(currency).format(
      amount / 10 ** getFractionDigits(currency),
    );
  }

  // Hermes on iOS has no `formatToParts`, so the number is removed from a formatted zero.
  function getCurrencySymbol(currency) {
    return formatMoney(0, currency)
      .replace(/0(\D0+)?/, '')
      .trim();
  }

  function formatDate(calendarDate, pattern = dateFormat) {
    return formatCalendarDate(calendarDate, pattern, locale);
  }

  function formatTimestampDate(timestamp) {
    return formatDate(toCalendarDate(timestamp));
  }

  function formatDateTime(timestamp) {
    const time = new Date(timestamp).toLocaleTimeString(locale, {
      hour: 'numeric',
      minute: '2-digit',
    });
    return `${formatTimestampDate(timestamp)}, ${time}`;
  }

  return {
    formatMoney,
    getCurrencySymbol,
    formatDecimal: decimal => decimalFormat.format(Number(decimal)),
    formatPercent: percent => percentFormat.format(Number(percent) / 100),
    formatDate,
    formatTimestampDate,
    formatDateTime,
    quantityInputFormat: {
      decimalSeparator,
      maxFractionDigits: QUANTITY_FRACTION_DIGITS,
    },
    percentInputFormat: {
      decimalSeparator,
      maxFractionDigits: PERCENT_FRACTION_DIGITS,
      unitSymbols: ['%'],
    },
    getMoneyInputFormat: currency => ({
      decimalSeparator,
      minFractionDigits: getFractionDigits(currency),
      maxFractionDigits: getFractionDigits(currency),
      unitSymbols: listCurrencySymbols(currency, getCurrencySymbol(currency)),
    }),
  };
}

/** People type "$" where the locale prints "US$" or "$ CA", so the bare sign counts too. */
function listCurrencySymbols(currency, symbol) {
  return [currency, symbol, ...(symbol.match(/[$£¥]/) ?? [])];
}
