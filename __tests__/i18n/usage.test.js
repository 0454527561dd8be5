import { readdirSync, readFileSync } from 'node:fs';
import { ERROR_CODES } from '../../src/domain/errors';
import { listTranslations, removePluralSuffix } from '../support/translations';

const keys = [
  ...new Set([...listTranslations('en').keys()].map(removePluralSuffix)),
];
const sourceText = readdirSync('src', { recursive: true })
  .filter(path => /\.jsx?$/.test(path))
  .map(path => readFileSync(`src/${path}`, 'utf8'))
  .join('\n');

const listMatches = pattern =>
  [...sourceText.matchAll(pattern)].map(match => match[1]);

test('the source uses every key, as a literal or under the prefix of a template literal', () => {
  const keyPrefixes = listMatches(/`(\w+\.[\w.]*)\$\{/g);

  const unusedKeys = keys.filter(
    key =>
      !sourceText.includes(`'${key}'`) &&
      !keyPrefixes.some(prefix => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every key that the source names exists', () => {
  const missingKeys = listMatches(/\bt\(\s*'([\w.]+)'/g).filter(
    key => !keys.includes(key),
  );

  expect(missingKeys).toEqual([]);
});

// NAME_IN_USE becomes a field error or a question, never a toast.
const toastCodes = Object.values(ERROR_CODES).filter(
  code => code !== ERROR_CODES.NAME_IN_USE,
);

test.each(toastCodes)('the error %s has a message', code => {
  expect(keys).toContain(`errors.${code}`);
});
