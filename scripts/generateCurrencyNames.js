// Writes each language's currencies.json from the Unicode CLDR data behind Node's
// Intl.DisplayNames, which Hermes lacks. See src/i18n/locales/CLDR-LICENSE.txt.
// Usage: node -r ./scripts/register.js scripts/generateCurrencyNames.js
import { writeFileSync } from 'node:fs';
import { CURRENCIES } from '../src/domain/currencies';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../src/domain/languages';

/** Returns undefined when CLDR has no name for `code` in `language`. */
function findCurrencyName(code, language) {
  const options = { type: 'currency', fallback: 'none' };
  return new Intl.DisplayNames(language, options).of(code);
}

for (const language of LANGUAGES) {
  const namesByCode = Object.fromEntries(
    CURRENCIES.map(({ code }) => [
      code,
      findCurrencyName(code, language) ??
        findCurrencyName(code, DEFAULT_LANGUAGE),
    ]),
  );
  writeFileSync(
    `src/i18n/locales/${language}/currencies.json`,
    `${JSON.stringify(namesByCode, null, 2)}\n`,
  );
}
