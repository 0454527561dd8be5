import { createSample } from '../../dev/samples/builders';
import { DESIGN_NAMES } from '../../src/document/designs';
import { expect, test } from './support/fixtures';
import { hasOverlap, hasSize, isInsideMargins } from './support/layout';
import { readImageBoxes } from './support/readPdf';

const LOGO_SIZES = [
  { width: 6000, height: 4000 },
  { width: 3000, height: 200 },
  { width: 200, height: 3000 },
  { width: 50, height: 50 },
];

/** Returns the data URI of a transparent PNG whose lower half is black. */
async function drawLogo(browser, size) {
  const page = await browser.newPage();
  const dataUri = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    canvas.getContext('2d').fillRect(0, height / 2, width, height / 2);
    return canvas.toDataURL();
  }, size);
  await page.close();
  return dataUri;
}

for (const size of LOGO_SIZES) {
  test.describe(`a logo of ${size.width} × ${size.height} pixels`, () => {
    let logoDataUri;

    test.beforeAll(async ({ browser }) => {
      logoDataUri = await drawLogo(browser, size);
    });

    for (const design of DESIGN_NAMES) {
      test(`fits the ${design} header undistorted`, async ({ printSample }) => {
        const sample = createSample({ logoDataUri, options: { design } });

        const { bytes, pages } = await printSample(sample);

        const [box] = await readImageBoxes(bytes);
        const scale = (box.width + box.height) / (size.width + size.height);
        expect(
          hasSize(box, {
            width: size.width * scale,
            height: size.height * scale,
          }),
        ).toBe(true);
        expect(isInsideMargins(box, pages[0])).toBe(true);
        expect(pages[0].runs.filter(run => hasOverlap(run, box))).toEqual([]);
      });
    }
  });
}

test('keeps the transparency of a logo', async ({ browser, printSample }) => {
  const logoDataUri = await drawLogo(browser, { width: 600, height: 200 });

  const pdf = await printSample(createSample({ logoDataUri }));

  // A PDF image's alpha channel is its soft mask.
  expect(Buffer.from(pdf.bytes).includes('/SMask')).toBe(true);
});

test('prints no image when the logo file is missing', async ({
  printSample,
}) => {
  const sample = createSample({
    sender: { logoUri: 'deleted.png' },
    logoDataUri: null,
  });

  const pdf = await printSample(sample);

  expect(await readImageBoxes(pdf.bytes)).toEqual([]);
});
