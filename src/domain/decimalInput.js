import Big from 'big.js';

const ARABIC_SYMBOLS = { '٫': '.', '٬': ',', '،': ',', '٪': '%' };
const FULL_WIDTH_FORMS = /[\uff01-\uffe6]/g;
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

// Western (1,234,567) or Indian (12,34,567) groups, with one separator throughout.
const GROUPED_INTEGER =
  /^(?:[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*|[1-9]\d?([., ])(?:\d{2}\2)+\d{3})$/;

/** NFKC is limited to full-width forms, because it would also turn "10²" into "102". */
function normalizeCharacters(text) {
  return text
    .replace(FULL_WIDTH_FORMS, character => character.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .replace(DIRECTION_MARKS, '')
    .replace(/[٠-٩۰-۹]/g, digit => digit.charCodeAt(0) % 16)
    .replace(/[٫٬،٪]/g, symbol => ARABIC_SYMBOLS[symbol])
    .toUpperCase()
    .trim();
}

function removeUnitSymbol(text, unitSymbols) {
  const longestFirst = unitSymbols
    .map(normalizeCharacters)
    .sort((first, second) => second.length - first.length);
  for (const symbol of longestFirst) {
    if (text.startsWith(symbol)) return text.slice(symbol.length).trim();
    if (text.endsWith(symbol)) return text.slice(0, -symbol.length).trim();
  }
  return text;
}

/** The last `.` or `,` is the decimal separator, unless that character repeats. */
function splitAtDecimalSeparator(text) {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const hasDecimalSeparator =
    index !== -1 && text.indexOf(text[index]) === index;
  return hasDecimalSeparator
    ? [text.slice(0, index), text.slice(index + 1)]
    : [text, ''];
}

function toDecimal(integerText, fractionText = '') {
  return Big(`0${integerText.replace(/\D/g, '')}.${fractionText}0`).toFixed();
}

/**
 * Parses a typed number. Returns `{ value }`, a plain decimal string, or
 * `{ error }`, a key under `validation`. The error `ambiguousNumber` comes with
 * both `readings`.
 */
export function parseDecimalInput(
  text,
  { decimalSeparator, maxFractionDigits, unitSymbols = [] },
) {
  const numberText = removeUnitSymbol(
    normalizeCharacters(text),
    unitSymbols,
  ).replace(/['’]/g, ' ');
  if (numberText === '') return { error: 'required' };
  if (/^[-+−–]/.test(numberText)) return { error: 'signedNumber' };
  if (!/\d/.test(numberText)) return { error: 'invalidNumber' };

  const [integerText, fractionText] = splitAtDecimalSeparator(numberText);
  const hasTwoReadings =
    fractionText !== '' &&
    GROUPED_INTEGER.test(numberText) &&
    !numberText.includes(normalizeCharacters(decimalSeparator));
  if (hasTwoReadings) {
    const readings = [
      toDecimal(numberText),
      toDecimal(integerText, fractionText),
    ];
    return maxFractionDigits < 3
      ? { value: readings[0] }
      : { error: 'ambiguousNumber', readings };
  }

  const isIntegerValid =
    /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isIntegerValid || !/^\d*$/.test(fractionText))
    return { error: 'invalidNumber' };
  if (fractionText.length > maxFractionDigits) {
    return {
      error: maxFractionDigits === 0 ? 'notAnInteger' : 'tooManyDecimals',
    };
  }
  return { value: toDecimal(integerText, fractionText) };
}

/** Returns the field text for a decimal string, or '' for null. */
export function formatDecimalInput(
  decimal,
  { decimalSeparator, minFractionDigits = 0 },
) {
  if (decimal === null) return '';
  const [integerText, fractionText = ''] = decimal.split('.');
  const paddedFraction = fractionText.padEnd(minFractionDigits, '0');
  return paddedFraction
    ? integerText + decimalSeparator + paddedFraction
    : integerText;
}
