import { createSample, extendSample } from '../../dev/samples/builders';
import { createSamplePrintJob } from '../../dev/samples/sampleDocument';
import { createSampleWithText } from '../../dev/samples/textSamples';
import { DESIGN_NAMES } from '../../src/document/designs';

const INJECTION = '"></style></title><script>';

function buildHtml(sample, revision) {
  return createSamplePrintJob(sample, revision).html;
}

test.each(DESIGN_NAMES)('%s escapes every text field', design => {
  const sample = extendSample(
    createSampleWithText(() => INJECTION),
    { options: { design, hasCoverPage: true } },
  );

  expect(buildHtml(sample, { number: INJECTION })).not.toContain('<script');
});

test('escapes the logo URI', () => {
  expect(buildHtml(createSample({ logoDataUri: INJECTION }))).not.toContain(
    '<script',
  );
});

test('escapes the name and strokes of a signature', () => {
  const signature = {
    signerName: INJECTION,
    signedOn: '2027-01-12',
    strokes: [[[INJECTION, 1]]],
  };

  expect(buildHtml(createSample(), { signature })).not.toContain('<script');
});

test.each(['red; } body { display: none', '#155E63;', null])(
  'replaces the brand color %j with the default',
  brandColor => {
    expect(buildHtml(createSample({ sender: { brandColor } }))).toBe(
      buildHtml(createSample()),
    );
  },
);

test('prints an unknown design as Modern', () => {
  const sample = createSample({ options: { design: INJECTION } });

  expect(buildHtml(sample)).toBe(
    buildHtml(createSample({ options: { design: 'modern' } })),
  );
});

test.each(['documentType', 'paperSize'])(
  'refuses an unknown %s',
  optionName => {
    const sample = createSample({ options: { [optionName]: 'other' } });

    expect(() => buildHtml(sample)).toThrow(`Cannot print ${optionName}=other`);
  },
);

test('forbids scripts and remote content', () => {
  expect(buildHtml(createSample())).toContain(
    `content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`,
  );
});
