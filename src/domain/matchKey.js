/** Returns the key under which "ACME Ltd" and "acme ltd " are one saved record. */
export function createMatchKey(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
