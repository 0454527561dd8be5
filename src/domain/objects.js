/** Returns a copy of `source` with those of `fieldNames` that it defines. */
export function pickFields(source, fieldNames) {
  const fields = {};
  for (const fieldName of fieldNames) {
    if (source[fieldName] !== undefined) fields[fieldName] = source[fieldName];
  }
  return fields;
}

/** Returns a Map from each key to its values, in first-seen order. Hermes lacks `Map.groupBy`. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(value);
  }
  return groups;
}

export function sumBy(values, getNumber) {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}

/** Returns a copy of `values` with the element at `fromIndex` moved to `toIndex`. */
export function moveElement(values, fromIndex, toIndex) {
  const movedValues = [...values];
  const [element] = movedValues.splice(fromIndex, 1);
  movedValues.splice(toIndex, 0, element);
  return movedValues;
}
