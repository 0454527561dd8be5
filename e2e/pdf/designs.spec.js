import { createAutomationSample } from '../../dev/samples/automationQuote';
import { extendSample } from '../../dev/samples/builders';
import {
  createSampleWithLineCount,
  listSequenceNumbers,
} from '../../dev/samples/longSamples';
import { createWebsiteRedesignSample } from '../../dev/samples/websiteRedesign';
import { DESIGN_NAMES } from '../../src/document/designs';
import { PAPER_SIZES } from '../../src/domain/documentOptions';
import { expect, test } from './support/fixtures';
import {
  listLastLines,
  listOverlappingText,
  listPageIndexes,
  listTextOutsideMargins,
} from './support/layout';

const HEADING_PATTERN =
  /^(Introduction|Pricing|DESCRIPTION|Phase|Terms|Payment details)/;

const OPTION_COMBINATIONS = DESIGN_NAMES.flatMap(design =>
  PAPER_SIZES.map(paperSize => ({ design, paperSize })),
);

for (const options of OPTION_COMBINATIONS) {
  for (const lineCount of [1, 27, 500]) {
    test.describe(`${options.design} on ${options.paperSize}, lineCount=${lineCount}`, () => {
      let pdf;

      test.beforeAll(async ({ printSample }) => {
        pdf = await printSample(
          extendSample(createSampleWithLineCount(lineCount), { options }),
        );
      });

      test('prints every line once, in order', () => {
        expect(pdf.text.match(/(?<=Item )\d{3}/g)).toEqual(
          listSequenceNumbers(lineCount),
        );
      });

      test('clips and overlaps no text', () => {
        expect(listTextOutsideMargins(pdf)).toEqual([]);
        expect(listOverlappingText(pdf)).toEqual([]);
      });

      test('ends no page with a heading', () => {
        expect(listLastLines(pdf)).not.toContainEqual(
          expect.stringMatching(HEADING_PATTERN),
        );
      });

      test('keeps the totals on the page of the last line', () => {
        const pageIndex = listPageIndexes(pdf, /^Item/).at(-1);

        expect(listPageIndexes(pdf, /^(Subtotal|Tax 8.5%|Total)/)).toEqual([
          pageIndex,
          pageIndex,
          pageIndex,
        ]);
      });

      test('has no blank page', () => {
        expect(pdf.pages.map(page => page.lines.length)).not.toContain(0);
      });
    });
  }

  test(`${options.design} on ${options.paperSize} fits its cover on one page`, async ({
    printSample,
  }) => {
    const sample = extendSample(createWebsiteRedesignSample(), {
      options: { ...options, hasCoverPage: true },
    });

    const pdf = await printSample(sample);

    expect(listPageIndexes(pdf, /^for Harbor|Tax ID|^Introduction/)).toEqual([
      0, 0, 1,
    ]);
  });
}

for (const design of DESIGN_NAMES) {
  test(`${design} prints 50 lines in under 50 kB`, async ({ printSample }) => {
    const sample = extendSample(createSampleWithLineCount(50), {
      options: { design },
    });

    const pdf = await printSample(sample);

    expect(pdf.bytes.length).toBeLessThan(50_000);
  });
}

for (const paperSize of PAPER_SIZES) {
  test(`compact fits a five-line quote on one ${paperSize} page`, async ({
    printSample,
  }) => {
    const sample = extendSample(createAutomationSample(), {
      options: { design: 'compact', paperSize },
    });

    const pdf = await printSample(sample);

    expect(pdf.pages).toHaveLength(1);
  });
}
