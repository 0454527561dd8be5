import { toCalendarDate } from '../../domain/dates';
import { toMajorUnits } from '../../domain/money';
import { getLineTaxRates } from '../../domain/taxes';
import {
  calculateLineNet,
  calculateTotals,
  isLineCounted,
} from '../../domain/totals';

// A column is `getCell(row, t)`, and its key names its header under `backup.csv.columns`.

function formatTimestamp(timestamp) {
  return timestamp && toCalendarDate(timestamp);
}

function createBooleanColumn(getValue) {
  return (row, t) => (getValue(row) ? t('backup.csv.yes') : t('backup.csv.no'));
}

function createAmountColumn(getAmount) {
  return row => toMajorUnits(getAmount(row), row.proposal.currency);
}

function createRecurringTotalColumn(period) {
  return createAmountColumn(
    ({ totals }) =>
      totals.recurringTotals.find(
        ({ billingPeriod }) => billingPeriod === period,
      )?.total ?? 0,
  );
}

const IDENTITY_COLUMNS = {
  number: ({ proposal }) => proposal.number,
  status: ({ proposal }, t) => t(`common.status.${proposal.status}`),
  title: ({ proposal }) => proposal.title,
  clientName: ({ proposal }) => proposal.clientName,
};

const CURRENCY_COLUMNS = {
  currency: ({ proposal }) => proposal.currency,
  pricesIncludeTax: createBooleanColumn(
    ({ proposal }) => proposal.pricesIncludeTax,
  ),
};

const PROPOSAL_COLUMNS = {
  ...IDENTITY_COLUMNS,
  clientContact: ({ proposal }) => proposal.clientContact,
  clientEmail: ({ proposal }) => proposal.clientEmail,
  clientAddress: ({ proposal }) => proposal.clientAddress,
  clientTaxId: ({ proposal }) => proposal.clientTaxId,
  senderName: ({ proposal }) => proposal.senderName,
  createdOn: ({ proposal }) => formatTimestamp(proposal.createdAt),
  sentOn: ({ proposal }) => formatTimestamp(proposal.sentAt),
  decidedOn: ({ proposal }) => formatTimestamp(proposal.decidedAt),
  validUntil: ({ proposal }) => proposal.validUntil,
  ...CURRENCY_COLUMNS,
  subtotal: createAmountColumn(({ totals }) => totals.subtotal),
  overallDiscount: createAmountColumn(
    ({ totals }) => totals.appliedDiscountAmount,
  ),
  taxTotal: createAmountColumn(({ totals }) => totals.taxTotal),
  total: createAmountColumn(({ totals }) => totals.total),
  monthlyTotal: createRecurringTotalColumn('month'),
  yearlyTotal: createRecurringTotalColumn('year'),
};

const LINE_ITEM_COLUMNS = {
  ...IDENTITY_COLUMNS,
  section: ({ proposal, lineItem }) =>
    proposal.sections.find(({ id }) => id === lineItem.sectionId)?.title,
  description: ({ lineItem }) => lineItem.description,
  details: ({ lineItem }) => lineItem.details,
  quantity: ({ lineItem }) => lineItem.quantity,
  unit: ({ lineItem }) => lineItem.unit,
  ...CURRENCY_COLUMNS,
  unitPrice: createAmountColumn(({ lineItem }) => lineItem.unitPrice),
  discountPct: ({ lineItem }) => lineItem.discountPct,
  amount: createAmountColumn(({ lineItem }) => calculateLineNet(lineItem)),
  taxRate: ({ taxRates }) => taxRates[0],
  secondTaxRate: ({ taxRates }) => taxRates[1],
  billingPeriod: ({ lineItem }, t) =>
    t(`backup.csv.billingPeriods.${lineItem.billingPeriod ?? 'once'}`),
  isOptional: createBooleanColumn(({ lineItem }) => lineItem.isOptional),
  isCounted: createBooleanColumn(({ proposal, lineItem }) =>
    isLineCounted(lineItem, proposal.selectedLineItemIds),
  ),
};

function listProposalRows(proposal) {
  const totals = calculateTotals(proposal, proposal.selectedLineItemIds);
  return [{ proposal, totals }];
}

function listLineItemRows(proposal) {
  return proposal.lineItems.map(lineItem => ({
    proposal,
    lineItem,
    taxRates: getLineTaxRates(lineItem, proposal),
  }));
}

/** `listRows(proposal)` returns the rows that one proposal adds to the file. */
export const CSV_TABLES = {
  proposals: {
    baseName: 'proposals',
    columns: PROPOSAL_COLUMNS,
    listRows: listProposalRows,
  },
  lineItems: {
    baseName: 'items',
    columns: LINE_ITEM_COLUMNS,
    listRows: listLineItemRows,
  },
};
