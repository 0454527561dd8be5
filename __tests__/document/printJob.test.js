import { createSample } from '../../dev/samples/builders';
import { createSamplePrintJob } from '../../dev/samples/sampleDocument';

test('describes the file for the printer', () => {
  const sample = createSample({
    options: { paperSize: 'A4', language: 'fr', hasCoverPage: true },
  });

  const printJob = createSamplePrintJob(sample, { number: 'Q/2027/0001' });

  expect(printJob).toEqual({
    html: expect.stringMatching(/^<!doctype html>/),
    paperSize: 'A4',
    fileName: 'Q-2027-0001.pdf',
    metadata: {
      number: 'Q/2027/0001',
      title: 'Spring campaign',
      author: 'Acme Design',
      language: 'fr',
      hasCoverPage: true,
    },
  });
});

test.each([
  [true, true],
  [false, false],
])('with usesCssMargins=%s, hasPageRule=%s', (usesCssMargins, hasPageRule) => {
  const { html } = createSamplePrintJob(createSample(), {}, { usesCssMargins });

  expect(html.includes('@page')).toBe(hasPageRule);
});

test('embeds the logo as a data URI', () => {
  const sample = createSample({ logoDataUri: 'data:image/png;base64,AAAA' });

  expect(createSamplePrintJob(sample).html).toContain(
    'src="data:image/png;base64,AAAA"',
  );
});
