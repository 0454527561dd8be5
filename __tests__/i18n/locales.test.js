import { LANGUAGES } from '../../src/domain/languages';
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

    expect([...translations.keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('has the interpolation values of the English text', () => {
    const mismatchedKeys = [...translations.keys()].filter(key => {
      const englishText = englishTranslations.get(
        key.replace(/_many$/, '_other'),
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
