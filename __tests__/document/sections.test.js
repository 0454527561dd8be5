import { createSample } from '../../dev/samples/builders';
import { createSamplePrintJob } from '../../dev/samples/sampleDocument';
import { getDocumentText } from '../support/documentText';

const SIGNATURE = {
  signerName: 'Maya Okafor',
  signedOn: '2027-01-12',
  strokes: [
    [
      [10, 20],
      [30, 40],
    ],
  ],
};

test('leaves out every empty section', () => {
  const sample = createSample({ content: { validUntil: null, notes: ' \n' } });

  expect(getDocumentText(sample)).toBe(
    [
      'Acme Design Proposal PR-0042 Spring campaign',
      'Prepared for Harbor Coffee Co. Prepared by Acme Design Issued Jan 9, 2027',
      'Pricing Description Qty Price Amount Consulting 1 $100.00 $100.00',
      'Total $100.00',
    ].join(' '),
  );
});

test.each([
  ['quote', 'en', 'Quote PR-0042'],
  ['estimate', 'en', 'Estimate PR-0042'],
  ['quote', 'fr', 'Devis PR-0042'],
  ['proposal', 'de', 'Angebot PR-0042'],
])('heads a %s in %s with "%s"', (documentType, language, expected) => {
  const sample = createSample({ options: { documentType, language } });

  expect(getDocumentText(sample)).toContain(expected);
});

test('prints the revision number from the second revision on', () => {
  expect(getDocumentText(createSample(), { revisionNumber: 2 })).toContain(
    'Proposal PR-0042 · Revision 2',
  );
});

test('moves the parties to the cover', () => {
  const text = getDocumentText(
    createSample({ options: { hasCoverPage: true } }),
  );

  expect(text).toContain('for Harbor Coffee Co. Prepared for');
  expect(text.match(/Prepared for/g)).toHaveLength(1);
});

test('prints an empty acceptance block on request', () => {
  const sample = createSample({ options: { hasAcceptanceBlock: true } });

  expect(getDocumentText(sample)).toContain('Acceptance Name Signature Date');
});

test('prints a signed acceptance block even with that option off', () => {
  const sample = createSample({ options: { hasAcceptanceBlock: false } });

  expect(getDocumentText(sample, { signature: SIGNATURE })).toContain(
    'Acceptance Maya Okafor Name Signature Jan 12, 2027 Date',
  );
});

test('draws the strokes of a signature', () => {
  const { html } = createSamplePrintJob(createSample(), {
    signature: SIGNATURE,
  });

  expect(html).toContain('d="M10 20L10 20L30 40"');
});

test('ends with the legal footer', () => {
  const sample = createSample({
    sender: { legalFooter: 'Company no. 123' },
    options: { hasAcceptanceBlock: true },
  });

  expect(getDocumentText(sample)).toMatch(/Date Company no\. 123$/);
});

test.each([
  ['intro', text => ({ intro: text })],
  ['scope', text => ({ scope: text })],
  ['terms', text => ({ terms: text })],
  ['notes', text => ({ notes: text })],
  ['line details', text => ({ lineItems: [{ details: text }] })],
])('prints subheadings and bullets in %s', (_fieldName, createContent) => {
  const sample = createSample({
    content: createContent('# Timeline\n- Week one'),
  });

  const { html } = createSamplePrintJob(sample);

  expect(html).toMatch(
    /<h3[^>]*>Timeline<\/h3>\s*<p[^>]*bullet[^>]*>Week one</,
  );
});

test('sets dark text in and on a pale yellow brand color', () => {
  const { html } = createSamplePrintJob(
    createSample({ sender: { brandColor: '#FFF3A3' } }),
  );

  expect(html).toContain('--on-brand-fill: #000000;');
  expect(html).toContain('--brand-text: #7A754E;');
});
