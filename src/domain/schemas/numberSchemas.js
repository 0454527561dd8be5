import Big from 'big.js';
import { mixed } from 'yup';
import { formatDecimalInput, parseDecimalInput } from '../decimalInput';
import { MAX_AMOUNT, MAX_QUANTITY } from '../limits';
import { toMajorUnits } from '../money';

function findNumberError(
  text,
  { inputFormat, isRequired, isPositive, max, maxText },
) {
  const { value, error, readings } = parseDecimalInput(text, inputFormat);
  if (error === 'required' && !isRequired) return null;
  if (readings) {
    const [integer, decimal] = readings.map(reading =>
      formatDecimalInput(reading, inputFormat),
    );
    return { code: error, integer, decimal };
  }
  if (error)
    return { code: error, maxFractionDigits: inputFormat.maxFractionDigits };
  if (isPositive && value === '0') return { code: 'notPositive' };
  if (Big(value).gt(max)) return { code: 'tooLarge', max: maxText };
  return null;
}

/**
 * Validates a typed number and casts it to a decimal string, or to null when it
 * is blank. `rules` is `{ inputFormat, max, maxText, isRequired, isPositive }`.
 */
export function createDecimalSchema(rules) {
  return mixed()
    .nullable()
    .transform(
      text => parseDecimalInput(text ?? '', rules.inputFormat).value ?? null,
    )
    .test('decimal', (_value, { originalValue, createError }) => {
      const message = findNumberError(originalValue ?? '', rules);
      return message ? createError({ message }) : true;
    });
}

export function createQuantitySchema(formatter) {
  return createDecimalSchema({
    inputFormat: formatter.quantityInputFormat,
    max: MAX_QUANTITY,
    maxText: formatter.formatDecimal(MAX_QUANTITY),
    isRequired: true,
    isPositive: true,
  });
}

export function createPercentSchema(formatter, rules) {
  return createDecimalSchema({
    inputFormat: formatter.percentInputFormat,
    max: 100,
    maxText: formatter.formatPercent(100),
    ...rules,
  });
}

/** Casts to major units; `toMinorUnits` gives the stored amount. */
export function createMoneySchema(formatter, currency) {
  return createDecimalSchema({
    inputFormat: formatter.getMoneyInputFormat(currency),
    max: toMajorUnits(MAX_AMOUNT, currency),
    maxText: formatter.formatMoney(MAX_AMOUNT, currency),
  });
}
