import { createFormatter } from '../../../src/domain/formatter';
import { CONTENT_DEFAULTS } from '../../../src/domain/proposal';
import { findExportIssues } from '../../../src/domain/proposalIssues';
import {
  calculateRemainingPercent,
  toInstallmentFormValues,
  toInstallments,
} from '../../../src/domain/schemas/scheduleSchema';

const formatter = createFormatter({ locale: 'de-DE', decimalSeparator: ',' });

test.each([
  ['33,5', '33.5'],
  [' 50 % ', '50'],
  ['5,', '5'],
])('stores the typed percentage %j as %j', (text, expectedPercent) => {
  expect(
    toInstallments([{ label: 'Deposit', percent: text }], formatter),
  ).toEqual([{ label: 'Deposit', percent: expectedPercent }]);
});

test.each(['', 'half', '-5', '150', '1,2345'])(
  'stores the invalid percentage %j as typed, beside a percent of 0',
  text => {
    expect(
      toInstallments([{ label: 'Deposit', percent: text }], formatter),
    ).toEqual([{ label: 'Deposit', percent: '0', invalidPercentText: text }]);
  },
);

test.each([
  ['33.5', '33,5'],
  ['0', ''],
])('shows the stored percentage %j as %j', (percent, expectedText) => {
  expect(toInstallmentFormValues({ percent }, formatter).percent).toBe(
    expectedText,
  );
});

test.each([
  [['33.3', '33.3'], '33.4'],
  [['80', '30'], '0'],
])(
  'the percentage that remains after %j is %j',
  (percents, expectedPercent) => {
    const installments = percents.map(percent => ({ percent }));

    expect(calculateRemainingPercent(installments)).toBe(expectedPercent);
  },
);

test.each([
  [
    'no percentage',
    'required',
    [
      { label: 'Deposit', percent: '100' },
      { label: 'Balance', percent: '0' },
    ],
  ],
  ['a blank label', 'required', [{ label: ' ', percent: '100' }]],
  [
    'a label of 201 characters',
    'tooLong',
    [{ label: 'x'.repeat(201), percent: '100' }],
  ],
])('a row with %s blocks export as %s', (_description, code, installments) => {
  const issues = findExportIssues({ ...CONTENT_DEFAULTS, installments });

  expect(issues.filter(({ step }) => step === 5)).toMatchObject([
    { field: 'installments', code },
  ]);
});
