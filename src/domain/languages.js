export const DEFAULT_LANGUAGE = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** Returns the primary subtag of a language or locale: 'pt' for 'pt-BR'. */
export function getLanguageCode(languageTag) {
  return languageTag.split('-')[0];
}

/** A `languageSetting` of null follows the device. */
export function resolveLanguage(languageSetting, { languageCode }) {
  return (
    languageSetting ??
    LANGUAGES.find(language => getLanguageCode(language) === languageCode) ??
    DEFAULT_LANGUAGE
  );
}

/** Returns the locale that formats numbers and dates: the language in the device's region. */
export function getFormatLocale(language, { regionCode }) {
  return regionCode ? `${getLanguageCode(language)}-${regionCode}` : language;
}
