import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { FormatterContext } from '../../contexts/FormatterContext';
import { createFormatter } from '../../domain/formatter';
import { i18n } from '../../i18n';

/** Gives `children` the translations of `language`, and a formatter built from the other props. */
export default function LocaleProvider({
  language,
  locale,
  dateFormat,
  decimalSeparator,
  children,
}) {
  const translator = useMemo(
    () => i18n.cloneInstance({ lng: language }),
    [language],
  );
  const formatter = useMemo(
    () => createFormatter({ locale, dateFormat, decimalSeparator }),
    [locale, dateFormat, decimalSeparator],
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
