import { createSample, extendSample } from '../../dev/samples/builders';
import {
  createNumberedText,
  createPageBreakSample,
  listSequenceNumbers,
} from '../../dev/samples/longSamples';
import { createWebsiteRedesignSample } from '../../dev/samples/websiteRedesign';
import { expect, test } from './support/fixtures';
import {
  listLastLines,
  listOverlappingText,
  listPageIndexes,
  listTextOutsideMargins,
} from './support/layout';

const HEADING_PATTERN =
  /^(Pricing|DESCRIPTION|Discovery|Design and build|Options|Payment|Terms|Notes|Timeline|Not included|Acceptance)/;

test.describe('60 long lines between long scope and terms', () => {
  let pdf;

  test.beforeAll(async ({ printSample }) => {
    pdf = await printSample(createPageBreakSample());
  });

  for (const [label, count] of [
    ['Deliverable', 150],
    ['Item', 60],
    ['Clause', 80],
  ]) {
    test(`prints "${label}" 1 to ${count} once each`, () => {
      const numbers = pdf.text.match(new RegExp(`(?<=${label} )\\d{3}`, 'g'));

      expect(numbers).toEqual(listSequenceNumbers(count));
    });
  }

  test('prints the total once', () => {
    expect(pdf.lines.filter(line => line.includes('600.00'))).toEqual([
      'Total $600.00',
    ]);
  });

  test('has margins on every page', () => {
    expect(listTextOutsideMargins(pdf)).toEqual([]);
  });

  test('overlaps no text', () => {
    expect(listOverlappingText(pdf)).toEqual([]);
  });

  test('repeats the column titles on every page of lines', () => {
    const linePageIndexes = new Set(listPageIndexes(pdf, /^Item/));

    expect(listPageIndexes(pdf, /^DESCRIPTION/)).toEqual([...linePageIndexes]);
  });

  test('splits no description across pages', () => {
    expect(pdf.text).not.toMatch(/^DESCRIPTION.*\n(?!Item)/m);
  });
});

for (const scopeLineCount of [1, 4, 7, 10, 13, 16, 19, 22, 25, 28, 31]) {
  test(`ends no page with a heading at scopeLineCount=${scopeLineCount}`, async ({
    printSample,
  }) => {
    const sample = extendSample(createWebsiteRedesignSample(), {
      content: { scope: createNumberedText('Deliverable', scopeLineCount) },
      options: { hasAcceptanceBlock: true },
    });

    const pdf = await printSample(sample);

    expect(listLastLines(pdf)).not.toContainEqual(
      expect.stringMatching(HEADING_PATTERN),
    );
  });
}

test('runs long line details over a page break', async ({ printSample }) => {
  const lineItems = [
    { description: 'Survey' },
    { description: 'Build', details: createNumberedText('Step', 60) },
  ];

  const pdf = await printSample(createSample({ content: { lineItems } }));

  expect(listPageIndexes(pdf, /^(Build|Step 001|Step 060)/)).toEqual([0, 0, 1]);
});

test('starts a paragraph longer than a page on the first page', async ({
  printSample,
}) => {
  const intro = `Opening. ${'A sentence of the introduction. '.repeat(200)}`;

  const pdf = await printSample(createSample({ content: { intro } }));

  expect(listPageIndexes(pdf, /^(Introduction|Opening)/)).toEqual([0, 0]);
});
