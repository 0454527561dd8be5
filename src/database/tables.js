import { createTable } from './createTable';

const CLIENT_COLUMNS = {
  clientName: 'plain',
  clientContact: 'optionalText',
  clientEmail: 'optionalText',
  clientAddress: 'optionalText',
  clientPhone: 'optionalText',
  clientTaxId: 'optionalText',
};

const CURRENCY_AND_TAX_COLUMNS = {
  currency: 'plain',
  taxName: 'optionalText',
  secondTaxName: 'optionalText',
  secondTaxRate: 'optionalText',
  pricesIncludeTax: 'boolean',
  taxNote: 'optionalText',
};

const PRICED_ITEM_COLUMNS = {
  description: 'plain',
  details: 'optionalText',
  unit: 'optionalText',
  unitPrice: 'plain',
  billingPeriod: 'plain',
};

export const settingsTable = createTable('settings', {
  numberPrefix: 'plain',
  nextNumber: 'plain',
  dateFormat: 'plain',
  language: 'plain',
  appearance: 'plain',
  cachedIsPremium: 'boolean',
  premiumCheckedAt: 'plain',
  lastBackupAt: 'plain',
  firstChangeSinceBackupAt: 'plain',
  backupReminderDismissedAt: 'plain',
});

export const issuedNumberTable = createTable('issuedNumber', {
  number: 'plain',
});

export const profileTable = createTable('companyProfile', {
  id: 'plain',
  name: 'plain',
  logoUri: 'plain',
  addressLines: 'json',
  taxId: 'optionalText',
  email: 'optionalText',
  phone: 'optionalText',
  website: 'optionalText',
  ...CURRENCY_AND_TAX_COLUMNS,
  defaultTaxRate: 'plain',
  defaultTerms: 'optionalText',
  paymentDetails: 'optionalText',
  brandColor: 'plain',
  legalFooter: 'optionalText',
  lastDocumentOptions: 'json',
  isDefault: 'boolean',
  createdAt: 'plain',
  updatedAt: 'plain',
});

export const proposalTable = createTable('proposal', {
  id: 'plain',
  number: 'plain',
  profileId: 'plain',
  status: 'plain',
  wizardStep: 'plain',
  isSavedToLibrary: 'boolean',
  createdAt: 'plain',
  updatedAt: 'plain',
  sentAt: 'plain',
  decidedAt: 'plain',
  validUntil: 'plain',
  subtotal: 'plain',
  discountTotal: 'plain',
  taxTotal: 'plain',
  total: 'plain',
  displayTotals: 'json',
  title: 'plain',
  ...CLIENT_COLUMNS,
  ...CURRENCY_AND_TAX_COLUMNS,
  taxRate: 'plain',
  overallDiscountPct: 'plain',
  overallDiscountAmount: 'plain',
  installments: 'json',
  sections: 'json',
  documentOptions: 'json',
  senderSnapshot: 'json',
  intro: 'optionalText',
  scope: 'optionalText',
  terms: 'optionalText',
  paymentDetails: 'optionalText',
  notes: 'optionalText',
});

export const lineItemTable = createTable('lineItem', {
  id: 'plain',
  proposalId: 'plain',
  position: 'plain',
  ...PRICED_ITEM_COLUMNS,
  quantity: 'plain',
  discountPct: 'plain',
  taxRate: 'plain',
  secondTaxRate: 'plain',
  sectionId: 'plain',
  isOptional: 'boolean',
});

export const revisionTable = createTable('revision', {
  id: 'plain',
  proposalId: 'plain',
  revisionNumber: 'plain',
  sentAt: 'plain',
  snapshot: 'json',
});

export const decisionTable = createTable('decision', {
  id: 'plain',
  revisionId: 'plain',
  status: 'plain',
  decidedAt: 'plain',
  correctedAt: 'plain',
  selectedLineItemIds: 'json',
  totals: 'json',
  signature: 'json',
});

export const savedClientTable = createTable('savedClient', {
  id: 'plain',
  matchKey: 'plain',
  ...CLIENT_COLUMNS,
  lastUsedAt: 'plain',
});

export const savedLineItemTable = createTable('savedLineItem', {
  id: 'plain',
  matchKey: 'plain',
  ...PRICED_ITEM_COLUMNS,
  currency: 'plain',
  pricesIncludeTax: 'boolean',
  lastUsedAt: 'plain',
});

export const templateTable = createTable('template', {
  id: 'plain',
  name: 'plain',
  profileId: 'plain',
  createdAt: 'plain',
  content: 'json',
});
