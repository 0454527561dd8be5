import { chromium } from '@playwright/test';
import { addPageNumbers } from '../../src/document/pageNumbers';
import { findChromiumPath } from './chromium';

/** Calls `callback` with a Playwright page in a new Chromium, and closes it afterwards. */
export async function runWithChromiumPage(callback) {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    return await callback(await browser.newPage());
  } finally {
    await browser.close();
  }
}

/** Returns the PDF bytes. As on Android, margins come from the document's `@page` rule. */
export async function printHtml(page, { html, paperSize }) {
  await page.setContent(html);
  return page.pdf({ format: paperSize });
}

/** Prints and numbers a job from `createPrintJob`. Returns `{ bytes, pageCount }`. */
export async function printNumberedPdf(page, printJob) {
  return addPageNumbers(await printHtml(page, printJob), printJob.metadata);
}
