import { toCalendarDate } from '../../domain/dates';
import { toMajorUnits } from '../../domain/money';
import { getLineTaxRates } from '../../domain/taxes';
import {
  calculateLineNet,
  calculateTotals,
  isLineCounted,
} from '../../domain/totals';

// A row's keys are its columns, in order, and name their headers under `backup.csv.columns`.

function formatTimestamp(timestamp) {
  return timestamp && toCalendarDate(timestamp);
}

function formatBoolean(value, t) {
  return value ? t('backup.csv.yes') : t('backup.csv.no');
}

function getIdentityCells(proposal, t) {
  return {
    number: proposal.number,
    status: t(`common.status.${proposal.status}`),
    title: proposal.title,
    clientName: proposal.clientName,
  };
}

function buildProposalRows(proposal, t) {
  const totals = calculateTotals(proposal, proposal.selectedLineItemIds);
  const formatAmount = amount => toMajorUnits(amount, proposal.currency);
  const getRecurringTotal = period =>
    totals.recurringTotals.find(({ billingPeriod }) => billingPeriod === period)
      ?.total ?? 0;

  const row = {
    ...getIdentityCells(proposal, t),
    clientContact: proposal.clientContact,
    clientEmail: proposal.clientEmail,
    clientAddress: proposal.clientAddress,
    clientTaxId: proposal.clientTaxId,
    senderName: proposal.senderName,
    createdOn: formatTimestamp(proposal.createdAt),
    sentOn: formatTimestamp(proposal.sentAt),
    decidedOn: formatTimestamp(proposal.decidedAt),
    validUntil: proposal.validUntil,
    currency: proposal.currency,
    pricesIncludeTax: formatBoolean(proposal.pricesIncludeTax, t),
    subtotal: formatAmount(totals.subtotal),
    overallDiscount: formatAmount(totals.appliedDiscountAmount),
    taxTotal: formatAmount(totals.taxTotal),
    total: formatAmount(totals.total),
    monthlyTotal: formatAmount(getRecurringTotal('month')),
    yearlyTotal: formatAmount(getRecurringTotal('year')),
  };
  return [row];
}

function buildLineItemRows(proposal, t) {
  const { currency, sections, selectedLineItemIds } = proposal;
  const identityCells = getIdentityCells(proposal, t);

  return proposal.lineItems.map(lineItem => {
    const [taxRate, secondTaxRate] = getLineTaxRates(lineItem, proposal);
    return {
      ...identityCells,
      section: sections.find(({ id }) => id === lineItem.sectionId)?.title,
      description: lineItem.description,
      details: lineItem.details,
      quantity: lineItem.quantity,
      unit: lineItem.unit,
      currency,
      pricesIncludeTax: formatBoolean(proposal.pricesIncludeTax, t),
      unitPrice: toMajorUnits(lineItem.unitPrice, currency),
      discountPct: lineItem.discountPct,
      amount: toMajorUnits(calculateLineNet(lineItem), currency),
      taxRate,
      secondTaxRate,
      billingPeriod: t(
        `backup.csv.billingPeriods.${lineItem.billingPeriod ?? 'once'}`,
      ),
      isOptional: formatBoolean(lineItem.isOptional, t),
      isCounted: formatBoolean(isLineCounted(lineItem, selectedLineItemIds), t),
    };
  });
}

/** `buildRows(proposal, t)` returns the rows that one proposal adds to the file. */
export const CSV_TABLES = {
  proposals: { baseName: 'proposals', buildRows: buildProposalRows },
  lineItems: { baseName: 'items', buildRows: buildLineItemRows },
};
