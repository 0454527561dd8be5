import { getFormatLocale, resolveLanguage } from '../../src/domain/languages';

test.each([
  [null, 'de', 'de'],
  [null, 'pt', 'pt-BR'],
  [null, 'ja', 'en'],
  [null, null, 'en'],
  ['fr', 'de', 'fr'],
])(
  'resolves the setting %s on a %s device to %s',
  (languageSetting, languageCode, expectedLanguage) => {
    expect(resolveLanguage(languageSetting, { languageCode })).toBe(
      expectedLanguage,
    );
  },
);

test.each([
  ['en', 'DE', 'en-DE'],
  ['pt-BR', 'PT', 'pt-PT'],
  ['pt-BR', null, 'pt-BR'],
])('formats %s in region %s as %s', (language, regionCode, expectedLocale) => {
  expect(getFormatLocale(language, { regionCode })).toBe(expectedLocale);
});
