import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../fakeBilling';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeLogoStorage } from './fakeLogoStorage';
import { createSqlJsDriver } from './sqlJsDriver';

/** A 1 × 1 PNG, which the fake logo picker returns. */
export const PICKED_LOGO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Keeps each print job in `jobsByUri`, so a test can read the HTML of the file that was shown or shared. */
function createFakePdfPrinter() {
  const jobsByUri = new Map();
  return {
    jobsByUri,
    usesCssMargins: true,
    async createPdf(printJob) {
      const uri = `file:///cache/exports/pdf-${jobsByUri.size + 1}/${printJob.fileName}`;
      jobsByUri.set(uri, printJob);
      return { uri, pageCount: 1 };
    },
    async printPdf() {},
  };
}

/** Returns in-memory services, without the native views, for a British device on 9 January 2027. */
export function createFakeServices(overrides) {
  return {
    databaseDriver: createSqlJsDriver(),
    logoStorage: createFakeLogoStorage(),
    fileStorage: createFakeFileStorage(),
    pdfPrinter: createFakePdfPrinter(),
    billing: createFakeBilling(),
    logoPicker: {
      pickLogo: async () => ({ status: 'picked', uri: PICKED_LOGO_URI }),
    },
    filePicker: { pickFile: async () => null },
    fileSharing: { async shareFile() {}, async shareText() {} },
    linking: { async openSettings() {}, async openUrl() {} },
    haptics: { async notifySelection() {}, async notifySuccess() {} },
    getDeviceLocale: () => ({
      languageCode: 'en',
      regionCode: 'GB',
      currencyCode: 'GBP',
      decimalSeparator: '.',
    }),
    getCurrentDate: () => new Date(2027, 0, 9, 12),
    createId: () => randomUUID(),
    appVersion: '1.0.0',
    ...overrides,
  };
}
