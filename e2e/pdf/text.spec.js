import { createSample, extendSample } from '../../dev/samples/builders';
import {
  createLongWordSample,
  createMultiScriptSample,
  createSampleWithText,
} from '../../dev/samples/textSamples';
import { DESIGN_NAMES } from '../../src/document/designs';
import { expect, test } from './support/fixtures';
import { listOverlappingText, listTextOutsideMargins } from './support/layout';

function findRun(pdf, text) {
  return pdf.pages[0].runs.find(run => run.text.includes(text));
}

for (const fieldName of [
  'clientAddress',
  'intro',
  'scope',
  'terms',
  'paymentDetails',
  'notes',
]) {
  test(`keeps the line breaks and the blank line of ${fieldName}`, async ({
    printSample,
  }) => {
    const content = { [fieldName]: 'Bank A\nIBAN 123\n\nDue in 30 days' };

    const pdf = await printSample(createSample({ content }));

    const [firstY, secondY, thirdY] = [
      'Bank A',
      'IBAN 123',
      'Due in 30 days',
    ].map(text => findRun(pdf, text).y);
    expect(Math.round((secondY - thirdY) / (firstY - secondY))).toBe(2);
  });
}

test('prints markup, entities and replacement patterns as typed', async ({
  printSample,
}) => {
  const content = {
    clientName: "O'Neil & Sons",
    scope: 'Load <2 s\nFix <title> and <!-- menu',
    notes: '&amp; $& $$',
  };

  const pdf = await printSample(createSample({ content }));

  expect(pdf.text).toContain("O'Neil & Sons");
  expect(pdf.text).toContain('Scope\nLoad <2 s\nFix <title> and <!-- menu\n');
  expect(pdf.text).toContain('Notes\n&amp; $& $$');
});

for (const design of DESIGN_NAMES) {
  test(`${design} prints HTML in every field as text`, async ({
    printSample,
  }) => {
    const typedTexts = [];
    const sample = createSampleWithText(() => {
      typedTexts.push(`<b>${typedTexts.length}</b>`);
      return typedTexts.at(-1);
    });

    const pdf = await printSample(
      extendSample(sample, { options: { design } }),
    );

    expect(new Set(pdf.text.match(/<b>\d+<\/b>/g))).toEqual(
      new Set(typedTexts),
    );
  });

  test.describe(`${design} with a 200-character word in every field`, () => {
    let pdf;

    test.beforeAll(async ({ printSample }) => {
      pdf = await printSample(
        extendSample(createLongWordSample(), {
          options: { design, hasCoverPage: true },
        }),
      );
    });

    test('clips and overlaps no text', () => {
      expect(listTextOutsideMargins(pdf)).toEqual([]);
      expect(listOverlappingText(pdf)).toEqual([]);
    });

    test('does not shrink the page to fit', () => {
      const runs = pdf.pages.flatMap(page => page.runs);

      expect(runs.find(run => run.text === 'Subtotal').height).toBeCloseTo(
        9.5,
        1,
      );
    });
  });
}

test.describe('several scripts in an English document', () => {
  let pdf;

  test.beforeAll(async ({ printSample }) => {
    pdf = await printSample(createMultiScriptSample());
  });

  test('joins Arabic letters', () => {
    const initialSheen = '\uFEB7';

    expect(pdf.lines.find(line => line.includes('(Dubai)'))).toContain(
      initialSheen,
    );
  });

  test('sets the parenthesis that ends an Arabic name on its left', () => {
    expect(pdf.text).toMatch(/^\(Dubai\) \p{Script=Arabic}/mu);
  });

  test('sets a Hebrew description from right to left', () => {
    const lastWordRun = findRun(pdf, 'עמודים');
    const firstWordRun = pdf.pages[0].runs.findLast(
      run => run.text === 'עיצוב',
    );

    expect(lastWordRun.x).toBeLessThan(firstWordRun.x);
  });

  test('does not reorder the amounts beside right-to-left text', () => {
    expect(pdf.text).toMatch(/\$1,250\.00 \$3,750\.00$/m);
  });

  test('prints Cyrillic text', () => {
    expect(pdf.lines).toContain('Перевод и вычитка 12 ч $60.00 $720.00');
  });
});
