import { getLocales } from 'expo-localization';

export function getDeviceLocale() {
  const [{ languageCode, regionCode, currencyCode, decimalSeparator }] =
    getLocales();
  return {
    languageCode,
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator ?? '.',
  };
}
