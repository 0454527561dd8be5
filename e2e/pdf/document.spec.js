import { createSample, extendSample } from '../../dev/samples/builders';
import { createSampleSignature } from '../../dev/samples/signature';
import { createWebsiteRedesignSample } from '../../dev/samples/websiteRedesign';
import { expect, test } from './support/fixtures';
import { hasSize } from './support/layout';
import { readImageBoxes } from './support/readPdf';

test('prints the logo, sender, client, items, totals and terms', async ({
  printSample,
}) => {
  const pdf = await printSample(createWebsiteRedesignSample());

  expect(await readImageBoxes(pdf.bytes)).toHaveLength(1);
  expect(pdf.text).toContain('Harbor Coffee Co. Northline Studio');
  expect(pdf.lines).toContain(
    'Storefront build 60 hours £110.00 10% off £5,940.00',
  );
  expect(pdf.lines).toContain('Total £13,848.00');
  expect(pdf.text).toContain('Terms\nInvoices are due within 14 days.');
});

test('numbers every page but the cover', async ({ printSample }) => {
  const sample = createSample({ options: { hasCoverPage: true } });

  const pdf = await printSample(sample);

  expect(pdf.pages.map(page => page.footer)).toEqual(['', 'PR-0042 2 / 2']);
});

test('carries its title, author and language as metadata', async ({
  printSample,
}) => {
  const sample = extendSample(createWebsiteRedesignSample(), {
    options: { language: 'de' },
  });

  const pdf = await printSample(sample);

  expect(pdf.metadata).toMatchObject({
    Title: 'Website redesign',
    Author: 'Northline Studio',
    Language: 'de',
  });
});

for (const [paperSize, width, height] of [
  ['A4', 595, 842],
  ['Letter', 612, 792],
]) {
  test(`prints on ${paperSize} paper`, async ({ printSample }) => {
    const pdf = await printSample(createSample({ options: { paperSize } }));

    expect(hasSize(pdf.pages[0], { width, height })).toBe(true);
  });
}

for (const [number, expectedFooter] of [
  ['Q/2027/0001', 'Q/2027/0001 1 / 1'],
  ['Q #0001', 'Q #0001 1 / 1'],
  ['КП-0001', '1 / 1'],
]) {
  test(`prints the number ${number}`, async ({ printSample }) => {
    const pdf = await printSample(createSample(), { number });

    expect(pdf.text).toContain(`PROPOSAL ${number}`);
    expect(pdf.pages[0].footer).toBe(expectedFooter);
  });
}

test('prints the signer and date above their labels', async ({
  printSample,
}) => {
  const revision = { signature: createSampleSignature() };

  const pdf = await printSample(createWebsiteRedesignSample(), revision);

  expect(pdf.text).toContain(
    'Acceptance\nMaya Okafor 12 Jan 2027\nName Signature Date',
  );
});

test.describe('the validity date', () => {
  const systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  test.afterEach(() => {
    process.env.TZ = systemTimeZone;
  });

  for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    test(`does not shift in ${timeZone}`, async ({ printSample }) => {
      process.env.TZ = timeZone;

      const pdf = await printSample(
        createSample({ content: { validUntil: '2027-03-31' } }),
      );

      expect(pdf.text).toContain('VALID UNTIL\nMar 31, 2027');
    });
  }
});
