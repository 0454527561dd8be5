import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseCalendarDate } from './dates';
import { getLanguageCode } from './languages';

/** The date-fns patterns that Settings offers. 'PP' and 'PPP' are the locale's medium and long forms. */
export const DATE_FORMATS = [
  'PP',
  'PPP',
  'dd/MM/yyyy',
  'MM/dd/yyyy',
  'dd.MM.yyyy',
  'yyyy-MM-dd',
];

const DATE_LOCALES = {
  'en-US': enUS,
  'en-CA': enUS,
  'en-PH': enUS,
  en: enGB,
  es,
  fr,
  de,
  it,
  pt: ptBR,
};

export function formatCalendarDate(calendarDate, pattern, locale) {
  return format(parseCalendarDate(calendarDate), pattern, {
    locale: DATE_LOCALES[locale] ?? DATE_LOCALES[getLanguageCode(locale)],
  });
}
