import { createSample, createSections } from './builders';
import { NORTHLINE_LOGO_DATA_URI } from './northlineLogo';

const NORTHLINE_STUDIO = {
  name: 'Northline Studio',
  addressLines: ['8 Foundry Lane, Leeds LS1 5AA'],
  email: 'studio@northline.example',
  taxId: 'GB 000 0000 00',
  currency: 'GBP',
  defaultTaxRate: '20',
  taxName: 'VAT',
  defaultTerms:
    'Invoices are due within 14 days. Work outside this scope is quoted before it starts.',
  paymentDetails: 'Northline Studio Ltd\nSort code 00-00-00, account 00000000',
  brandColor: '#155E63',
  legalFooter:
    'Northline Studio Ltd is registered in England and Wales, company no. 00000000.',
};

const SCOPE = `- A two-day workshop on customers, catalogue and goals
- Design of twelve page layouts, phone first
- A storefront with subscriptions and gift cards`;

const NOTES = `# Timeline
Eight weeks from the deposit, with a review every second Friday.
# Not included
Copywriting, hosting fees and paid advertising.`;

const LINE_ITEMS_BY_SECTION = {
  Discovery: [
    {
      description: 'Research workshop',
      details: 'Interviews, analytics review and a written brief',
      quantity: '2',
      unit: 'days',
      unitPrice: 900_00,
    },
  ],
  'Design and build': [
    {
      description: 'Interface design',
      details: 'Twelve layouts, two rounds of changes',
      quantity: '40',
      unit: 'hours',
      unitPrice: 95_00,
    },
    {
      description: 'Storefront build',
      details: 'Checkout, subscriptions and migration',
      quantity: '60',
      unit: 'hours',
      unitPrice: 110_00,
      discountPct: '10',
    },
    { description: 'Product photography', unitPrice: 750_00, isOptional: true },
  ],
};

/** Totals £13,848.00. Its optional line is 'line-4'. */
export function createWebsiteRedesignSample() {
  return createSample({
    sender: NORTHLINE_STUDIO,
    content: {
      title: 'Website redesign',
      clientName: 'Harbor Coffee Co.',
      clientAddress: '14 Quay Street\nBristol BS1 4DB',
      clientEmail: 'hello@harbor.example',
      intro:
        'Two thirds of your visitors arrive on a phone, yet most orders still come from desktops. We propose a faster storefront that makes ordering and subscribing as easy as walking up to the counter.',
      scope: SCOPE,
      ...createSections(LINE_ITEMS_BY_SECTION),
      installments: [
        { label: 'Deposit, on acceptance', percent: '40' },
        { label: 'Design approved', percent: '40' },
        { label: 'Launch', percent: '20' },
      ],
      notes: NOTES,
    },
    regionCode: 'GB',
    logoDataUri: NORTHLINE_LOGO_DATA_URI,
  });
}
