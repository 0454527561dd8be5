import { pickFields } from './objects';

export const WIZARD_STEPS = {
  SENDER: 1,
  CLIENT: 2,
  SCOPE: 3,
  ITEMS: 4,
  TERMS: 5,
};

export const BILLING_PERIODS = ['month', 'year'];

export const DEFAULT_VALIDITY_DAYS = 30;

/** Money is in minor units; quantities and rates are decimal strings; absent text is null. */
export const LINE_ITEM_DEFAULTS = {
  description: '',
  details: null,
  quantity: '1',
  unit: null,
  unitPrice: 0,
  discountPct: '0',
  taxRate: null,
  secondTaxRate: null,
  sectionId: null,
  isOptional: false,
  billingPeriod: null,
};

const CLIENT_DEFAULTS = {
  clientName: '',
  clientContact: null,
  clientEmail: null,
  clientAddress: null,
  clientPhone: null,
  clientTaxId: null,
};

const PRICING_DEFAULTS = {
  currency: 'USD',
  taxRate: '0',
  taxName: null,
  secondTaxName: null,
  secondTaxRate: null,
  pricesIncludeTax: false,
  overallDiscountPct: null,
  overallDiscountAmount: null,
  /** `{ label, percent }` entries, with `invalidPercentText` while the typed percent is invalid. */
  installments: [],
  /** `{ id, title }` entries, in display order. */
  sections: [],
  /** In display order: lines without a section first, then section by section. */
  lineItems: [],
};

/** Everything that the author writes. A change to any of it is an edit. */
export const CONTENT_DEFAULTS = {
  profileId: null,
  ...CLIENT_DEFAULTS,
  title: '',
  intro: null,
  scope: null,
  ...PRICING_DEFAULTS,
  taxNote: null,
  validUntil: null,
  terms: null,
  paymentDetails: null,
  notes: null,
};

export const CLIENT_FIELDS = Object.keys(CLIENT_DEFAULTS);
export const PRICING_FIELDS = Object.keys(PRICING_DEFAULTS);
export const CONTENT_FIELDS = Object.keys(CONTENT_DEFAULTS);

/** What a history row shows and the search reads. */
export const SUMMARY_FIELDS = [
  'id',
  'number',
  'profileId',
  'title',
  'clientName',
  'currency',
  'displayTotals',
  'status',
  'validUntil',
  'updatedAt',
];

export function toProposalSummary(proposal) {
  return pickFields(proposal, SUMMARY_FIELDS);
}

/** Returns the proposal fields that choosing `profile` as the sender fills in. */
export function getSenderDefaults(profile) {
  return {
    currency: profile.currency,
    taxRate: profile.defaultTaxRate,
    taxName: profile.taxName,
    secondTaxName: profile.secondTaxName,
    secondTaxRate: profile.secondTaxRate,
    pricesIncludeTax: profile.pricesIncludeTax,
    taxNote: profile.taxNote,
    terms: profile.defaultTerms,
    paymentDetails: profile.paymentDetails,
  };
}

/** Section ids are local to a proposal, so only the line ids are replaced. */
export function copyLineItems(lineItems, createId) {
  return lineItems.map(lineItem => ({ ...lineItem, id: createId() }));
}
