import path from 'node:path';
import { expect, test as baseTest } from '@playwright/test';
import { resolveLanguage } from '../../src/domain/languages';
import { getTranslator } from '../../src/i18n';
import { BUILD_DIRECTORY } from './baseConfig';
import { saveStableScreenshot } from './screenshots';
import { swipeElement } from './touch';

const START_TIME = '2027-01-09T09:41:00Z';

// A dev server builds its bundle on the first request.
const LAUNCH_TIMEOUT_MS = 120_000;

// A browser reports no currency, so the tests supply what a phone would.
const DEVICE_LOCALES = {
  'en-GB': {
    languageCode: 'en',
    regionCode: 'GB',
    currencyCode: 'GBP',
    decimalSeparator: '.',
  },
  'fr-FR': {
    languageCode: 'fr',
    regionCode: 'FR',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  },
  'de-DE': {
    languageCode: 'de',
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  },
};

export { expect };

export const test = baseTest.extend({
  async page({ page }, provideFixture) {
    const errorMessages = [];
    page.on('pageerror', error =>
      errorMessages.push(error.stack || error.message),
    );
    page.on('console', message => {
      if (message.type() === 'error') {
        errorMessages.push(`${message.text()} (${message.location().url})`);
      }
    });
    // Left unconnected, a dev server's sockets cannot reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    // The clock runs on from this time, so timers and animations still work.
    await page.clock.setSystemTime(START_TIME);

    await provideFixture(page);

    expect(errorMessages, 'page errors and console errors').toEqual([]);
  },

  /** Translates a key into the language of the current project. */
  async t({ locale }, provideFixture) {
    await provideFixture(
      getTranslator(resolveLanguage(null, DEVICE_LOCALES[locale])),
    );
  },

  /**
   * Launches the app and waits for its first screen. A second call is a restart.
   * `configureServices(services)` runs in the page before the app renders.
   */
  async openApp({ page, locale }, provideFixture) {
    await provideFixture(
      async ({ isDemo = false, configureServices = () => {} } = {}) => {
        await page.addInitScript(`globalThis.configureServices = services => {
        globalThis.services = services;
        services.getDeviceLocale = () => (${JSON.stringify(DEVICE_LOCALES[locale])});
        return (${configureServices})(services);
      };`);
        await page.goto(isDemo ? '/?demo' : '/');
        await page
          .getByRole('heading')
          .first()
          .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
      },
    );
  },

  /** Runs `pageFunction(services, argument)` in the page, and returns its result. */
  async evaluateServices({ page }, provideFixture) {
    await provideFixture(async (pageFunction, argument) => {
      const servicesHandle = await page.evaluateHandle('globalThis.services');
      return servicesHandle.evaluate(pageFunction, argument);
    });
  },

  async swipe({ page }, provideFixture) {
    const session = await page.context().newCDPSession(page);
    await provideFixture((locator, offset) =>
      swipeElement(session, locator, offset),
    );
  },

  async captureScreen({ page }, provideFixture, { project }) {
    await provideFixture(screenName =>
      saveStableScreenshot(
        page,
        path.join(
          BUILD_DIRECTORY,
          'screenshots',
          project.name,
          `${screenName}.png`,
        ),
      ),
    );
  },
});
