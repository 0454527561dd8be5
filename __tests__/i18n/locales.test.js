import { LANGUAGES } from '../../src/domain/languages';
import { getTranslator } from '../../src/i18n';
import { listTranslations, removePluralSuffix } from '../support/translations';

const englishTranslations = listTranslations('en');

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

describe.each(LANGUAGES)('%s', language => {
  const translations = listTranslations(language);

  test('has every key, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...englishTranslations.keys()].flatMap(key => {
      const baseKey = removePluralSuffix(key);
      return baseKey === key
        ? key
        : pluralCategories.map(category => `${baseKey}_${category}`);
    });

    const requiredKeys = [...translations.keys()].filter(
      key => !key.endsWith('_zero'),
    );

    expect(requiredKeys.sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the interpolation values of the English text', () => {
    const mismatchedKeys = [...translations.keys()].filter(key => {
      const englishText = englishTranslations.get(
        key.replace(/_(zero|many)$/, '_other'),
      );
      return (
        listPlaceholders(translations.get(key)).join() !==
        listPlaceholders(englishText).join()
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect(
      [...translations].filter(([_key, text]) => text.trim() === ''),
    ).toEqual([]);
  });
});

// The plural rules put 0 in the singular, which is not Brazilian usage.
test.each([
  ['profiles.list.proposalCount', '0 propostas'],
  ['library.lineItems.count', '0 itens'],
  ['insights.days', '0 dias'],
])('pt-BR writes %s in the plural for a count of 0', (key, expectedText) => {
  expect(getTranslator('pt-BR')(key, { count: 0 })).toBe(expectedText);
});
