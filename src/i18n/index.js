// Hermes has no Intl.PluralRules, and i18next would fall back to English plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from '../domain/languages';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as it from './locales/it';
import * as ptBR from './locales/pt-BR';

export const i18n = createInstance();

i18n.init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    de: { translation: de },
    it: { translation: it },
    'pt-BR': { translation: ptBR },
  },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React and the document's HTML template escape text where they render it.
  interpolation: { escapeValue: false },
});

/** Returns a `t` function for `language`, whatever the app's language is. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}
