import { parseStructuredText } from '../../src/domain/structuredText';

test.each([
  ['- Design', 'bullet'],
  ['* Design', 'bullet'],
  ['• Design', 'bullet'],
  ['# Design', 'heading'],
])('reads "%s" as a %s', (text, type) => {
  expect(parseStructuredText(text)).toEqual([{ type, text: 'Design' }]);
});

test.each([
  '-5 degrees',
  '#1 priority',
  '## Title',
  '**bold**',
  '  - indented',
  'a - b',
  '1. First',
])('leaves "%s" as typed', text => {
  expect(parseStructuredText(text)).toEqual([{ type: 'paragraph', text }]);
});

test.each([null, '', ' \n ', '- ', '#  '])('finds no block in %j', text => {
  expect(parseStructuredText(text)).toEqual([]);
});

test.each(['\n', '\r\n', '\r'])(
  'keeps line breaks and blank lines typed as %j',
  lineBreak => {
    const text = ['Bank A', 'IBAN 123', '', 'Due in 30 days'].join(lineBreak);

    expect(parseStructuredText(text)).toEqual([
      { type: 'paragraph', text: 'Bank A\nIBAN 123\n\nDue in 30 days' },
    ]);
  },
);

test('returns blocks in order, without the blank lines between them', () => {
  const text = 'We deliver:\n\n- Design\n- Build\n\n# Timeline\n\nEight weeks.';

  expect(parseStructuredText(text)).toEqual([
    { type: 'paragraph', text: 'We deliver:' },
    { type: 'bullet', text: 'Design' },
    { type: 'bullet', text: 'Build' },
    { type: 'heading', text: 'Timeline' },
    { type: 'paragraph', text: 'Eight weeks.' },
  ]);
});
