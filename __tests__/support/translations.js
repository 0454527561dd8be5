import { i18n } from '../../src/i18n';

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );
}

/** Returns a Map from each full key of `language` to its text. */
export function listTranslations(language) {
  return new Map(
    flattenEntries(i18n.getResourceBundle(language, 'translation')),
  );
}

export function removePluralSuffix(key) {
  return key.replace(/_(zero|one|many|other)$/, '');
}
