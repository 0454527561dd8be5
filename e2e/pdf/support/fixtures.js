import { test as baseTest } from '@playwright/test';
import { createSamplePrintJob } from '../../../dev/samples/sampleDocument';
import { printNumberedPdf } from '../../../scripts/support/chromiumPrinter';
import { readPdf } from './readPdf';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** `printSample(sample, revision)` returns the result of `readPdf`. One page serves a whole worker. */
  printSample: [
    async ({ browser }, provideFixture) => {
      const page = await browser.newPage();
      await provideFixture(async (sample, revision) => {
        const printJob = createSamplePrintJob(sample, revision);
        const { bytes } = await printNumberedPdf(page, printJob);
        return readPdf(bytes);
      });
      await page.close();
    },
    { scope: 'worker' },
  ],
});
