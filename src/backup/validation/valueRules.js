import { DATE_FORMATS } from '../../domain/dateFormats';
import { LANGUAGES } from '../../domain/languages';
import {
  MAX_AMOUNT,
  MAX_QUANTITY,
  MAX_TEXT_LENGTHS,
  PERCENT_FRACTION_DIGITS,
  QUANTITY_FRACTION_DIGITS,
} from '../../domain/limits';
import { BILLING_PERIODS } from '../../domain/proposal';
import { EMAIL_PATTERN } from '../../domain/schemas/textSchemas';
import {
  allowNull,
  createEnumRule,
  createIntegerRule,
  createPatternRule,
  createTextRule,
} from './ruleBuilders';

export const isBoolean = value => typeof value === 'boolean';
export const isText = value => typeof value === 'string';
export const isOptionalText = allowNull(isText);
export const isShortText = createTextRule(MAX_TEXT_LENGTHS.singleLine);
export const isOptionalShortText = allowNull(isShortText);
export const isOptionalLongText = allowNull(
  createTextRule(MAX_TEXT_LENGTHS.multiline),
);
export const isOptionalEmail = allowNull(
  value =>
    isShortText(value) &&
    (value.trim() === '' || EMAIL_PATTERN.test(value.trim())),
);

const RESERVED_KEYS = new Set(Object.getOwnPropertyNames(Object.prototype));

/** Ids are keys of plain objects in the store, so '__proto__' and its like are not ids. */
export const isId = value =>
  isShortText(value) && value !== '' && !RESERVED_KEYS.has(value);

export const isAmount = createIntegerRule(0, MAX_AMOUNT);
export const isSequenceNumber = createIntegerRule(1, MAX_AMOUNT);
export const isBillingPeriod = createEnumRule(BILLING_PERIODS);
export const isDateFormat = createEnumRule(DATE_FORMATS);
export const isLanguage = createEnumRule(LANGUAGES);

function createDecimalRule(fractionDigits, isInRange) {
  const isDecimal = createPatternRule(
    new RegExp(`^\\d{1,15}(\\.\\d{1,${fractionDigits}})?$`),
  );
  return value => isDecimal(value) && isInRange(Number(value));
}

export const isPercent = createDecimalRule(
  PERCENT_FRACTION_DIGITS,
  percent => percent <= 100,
);
export const isOptionalPercent = allowNull(isPercent);
export const isQuantity = createDecimalRule(
  QUANTITY_FRACTION_DIGITS,
  quantity => quantity > 0 && quantity <= MAX_QUANTITY,
);

const startsWithYear = createPatternRule(/^\d{4}-/);

/** `toJSON` gives null for an invalid date, and another day for 30 February. */
export function isTimestamp(value) {
  return startsWithYear(value) && new Date(value).toJSON() === value;
}

export const isOptionalTimestamp = allowNull(isTimestamp);

export function isCalendarDate(value) {
  return isText(value) && isTimestamp(`${value}T00:00:00.000Z`);
}
