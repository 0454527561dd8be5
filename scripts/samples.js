import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createAutomationSample } from '../dev/samples/automationQuote';
import { extendSample } from '../dev/samples/builders';
import {
  createPageBreakSample,
  createSampleWithLineCount,
} from '../dev/samples/longSamples';
import {
  createLargeAmountSample,
  createRecurringOnlySample,
  createTaxInclusiveSample,
} from '../dev/samples/pricingSamples';
import { createRenovationSample } from '../dev/samples/renovationQuote';
import { createSamplePrintJob } from '../dev/samples/sampleDocument';
import { createSampleSignature } from '../dev/samples/signature';
import {
  createHostileTextSample,
  createLongWordSample,
  createMultiScriptSample,
} from '../dev/samples/textSamples';
import { createWebContractSample } from '../dev/samples/webContractQuote';
import { createWebsiteRedesignSample } from '../dev/samples/websiteRedesign';
import { DESIGN_NAMES } from '../src/document/designs';
import {
  printNumberedPdf,
  runWithChromiumPage,
} from './support/chromiumPrinter';

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/samples');

function createDesignSample(options) {
  return extendSample(createWebsiteRedesignSample(), {
    options: { hasAcceptanceBlock: true, ...options },
  });
}

const SIGNED_REVISION = {
  revisionNumber: 2,
  selectedLineItemIds: ['line-4'],
  signature: createSampleSignature(),
};

/** Each entry is `[name, sample, revision]`. */
const SAMPLES = [
  ...DESIGN_NAMES.flatMap(design => [
    [design, createDesignSample({ design })],
    [`${design}-cover`, createDesignSample({ design, hasCoverPage: true })],
  ]),
  ['signed', createWebsiteRedesignSample(), SIGNED_REVISION],
  ['quote-renovation', createRenovationSample()],
  ['quote-web-contract', createWebContractSample()],
  ['quote-automation', createAutomationSample()],
  ['tax-inclusive', createTaxInclusiveSample()],
  ['recurring-only', createRecurringOnlySample()],
  ['large-amounts', createLargeAmountSample()],
  ['50-lines', createSampleWithLineCount(50)],
  ['page-breaks', createPageBreakSample()],
  ['hostile-text', createHostileTextSample()],
  ['long-words', createLongWordSample()],
  ['multi-script', createMultiScriptSample()],
];

async function writeSamples(page) {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, sample, revision] of SAMPLES) {
    const printJob = createSamplePrintJob(sample, revision);
    const { bytes, pageCount } = await printNumberedPdf(page, printJob);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.html`), printJob.html);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.pdf`), bytes);
    console.log(
      `build/samples/${name}.pdf: pageCount=${pageCount}, byteCount=${bytes.length}`,
    );
  }
}

runWithChromiumPage(writeSamples);
