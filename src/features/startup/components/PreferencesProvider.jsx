import { useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormatterContext } from '../../../contexts/FormatterContext';
import { useServices } from '../../../contexts/ServicesContext';
import { createFormatter } from '../../../domain/formatter';
import { getFormatLocale, resolveLanguage } from '../../../domain/languages';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { i18n } from '../../../i18n';
import { selectSettings } from '../../../store/slices/settingsSlice';
import ThemeProvider from '../../../theme/ThemeProvider';

/** Provides the language, the formatter and the theme that the settings and the device select. */
export default function PreferencesProvider({ children }) {
  const settings = useSelector(selectSettings);
  const { getDeviceLocale } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);
  // Android changes the system locale without restarting the app.
  useAppStateChange('active', () => setDeviceLocale(getDeviceLocale()));

  const language = resolveLanguage(settings.language, deviceLocale);
  const translator = useMemo(
    () => i18n.cloneInstance({ lng: language }),
    [language],
  );

  const locale = getFormatLocale(language, deviceLocale);
  const { dateFormat } = settings;
  const { decimalSeparator } = deviceLocale;
  const formatter = useMemo(
    () => createFormatter({ locale, dateFormat, decimalSeparator }),
    [locale, dateFormat, decimalSeparator],
  );

  return (
    <I18nextProvider i18n={translator}>
      <FormatterContext value={formatter}>
        <ThemeProvider appearance={settings.appearance}>
          {children}
        </ThemeProvider>
      </FormatterContext>
    </I18nextProvider>
  );
}
