export const FREE_LIMITS = { proposal: 3, profile: 1 };

export const MAX_LINE_ITEM_COUNT = 500;
export const MAX_INSTALLMENT_COUNT = 12;

/** In minor units. SQLite integers reach JavaScript as doubles, which are exact to 2^53. */
export const MAX_AMOUNT = 10 ** 14;
/** With 4 decimals this is 15 significant digits, the most that Intl formats exactly. */
export const MAX_QUANTITY = 10 ** 11;

export const QUANTITY_FRACTION_DIGITS = 4;
export const PERCENT_FRACTION_DIGITS = 3;

export const MAX_TEXT_LENGTHS = {
  numberPrefix: 20,
  profileName: 80,
  title: 120,
  singleLine: 200,
  lineDetails: 5000,
  multiline: 20000,
};

/** `recordType` is a key of FREE_LIMITS; `recordCount` is how many already exist. */
export function hasReachedFreeLimit(recordType, recordCount) {
  return recordCount >= FREE_LIMITS[recordType];
}
