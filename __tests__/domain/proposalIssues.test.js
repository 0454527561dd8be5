import {
  CONTENT_DEFAULTS,
  LINE_ITEM_DEFAULTS,
} from '../../src/domain/proposal';
import { findExportIssues } from '../../src/domain/proposalIssues';

const lineItem = {
  ...LINE_ITEM_DEFAULTS,
  description: 'Design',
  unitPrice: 10000,
};
const proposal = {
  ...CONTENT_DEFAULTS,
  profileId: 'profile',
  title: 'Website',
  clientName: 'Acme',
  lineItems: [lineItem],
};
const partialSchedule = [{ label: 'Deposit', percent: '40' }];

test.each([
  ['only the required fields', {}],
  [
    'an e-mail address with a trailing space',
    { clientEmail: 'jürgen@müller.example ' },
  ],
  [
    'a leftover schedule and discount when everything recurs',
    {
      lineItems: [{ ...lineItem, billingPeriod: 'month' }],
      installments: partialSchedule,
      overallDiscountAmount: 500,
    },
  ],
])('accepts %s', (_description, fields) => {
  expect(findExportIssues({ ...proposal, ...fields })).toEqual([]);
});

test.each([
  ['profileId', 1, 'required', null],
  ['clientName', 2, 'required', '  '],
  ['title', 2, 'required', ''],
  ['title', 2, 'tooLong', 'x'.repeat(121)],
  ['clientEmail', 2, 'invalidEmail', 'hello@harbor'],
  ['scope', 3, 'tooLong', 'x'.repeat(20001)],
  ['lineItems', 4, 'required', []],
  ['overallDiscountAmount', 4, 'discountAboveSubtotal', 10001],
  ['installments', 5, 'invalidPercentSum', partialSchedule],
])('reports %s on step %d as %s', (field, step, code, value) => {
  expect(findExportIssues({ ...proposal, [field]: value })).toMatchObject([
    { step, field, code },
  ]);
});
