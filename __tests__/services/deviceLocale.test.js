import { getLocales } from 'expo-localization';
import { getDeviceLocale } from '../../src/services/deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const GERMAN_REGION_LOCALE = {
  languageCode: 'en',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};

test('returns the first preferred locale', () => {
  getLocales.mockReturnValue([GERMAN_REGION_LOCALE, { languageCode: 'fr' }]);

  expect(getDeviceLocale()).toEqual(GERMAN_REGION_LOCALE);
});

test('falls back to a decimal point', () => {
  getLocales.mockReturnValue([
    { ...GERMAN_REGION_LOCALE, decimalSeparator: null },
  ]);

  expect(getDeviceLocale().decimalSeparator).toBe('.');
});
