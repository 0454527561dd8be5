import { useState } from 'react';
import { useSelector } from 'react-redux';
import LocaleProvider from '../../../components/text/LocaleProvider';
import { useServices } from '../../../contexts/ServicesContext';
import { getFormatLocale, resolveLanguage } from '../../../domain/languages';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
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
  return (
    <LocaleProvider
      language={language}
      locale={getFormatLocale(language, deviceLocale)}
      dateFormat={settings.dateFormat}
      decimalSeparator={deviceLocale.decimalSeparator}
    >
      <ThemeProvider appearance={settings.appearance}>{children}</ThemeProvider>
    </LocaleProvider>
  );
}
