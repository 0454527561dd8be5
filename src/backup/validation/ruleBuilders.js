// A rule is a predicate on a stored value. These are not yup schemas because a
// large backup has millions of values, and they are never cast.

export function allowNull(isValid) {
  return value => value === null || isValid(value);
}

export function createEnumRule(allowedValues) {
  return value => allowedValues.includes(value);
}

export function createPatternRule(pattern) {
  return value => typeof value === 'string' && pattern.test(value);
}

export function createIntegerRule(min, max) {
  return value => Number.isInteger(value) && value >= min && value <= max;
}

/** Forms do not count surrounding white space either. */
export function createTextRule(maxLength) {
  return value =>
    typeof value === 'string' &&
    (value.length <= maxLength || value.trim().length <= maxLength);
}

export function createArrayRule(isValidElement, maxLength = Infinity) {
  return value =>
    Array.isArray(value) &&
    value.length <= maxLength &&
    value.every(isValidElement);
}

export function isObject(value) {
  return typeof value === 'object' && value !== null;
}

export function createObjectRule(rulesByField) {
  return value => {
    if (!isObject(value)) return false;
    for (const field in rulesByField) {
      if (!rulesByField[field](value[field])) return false;
    }
    return true;
  };
}
