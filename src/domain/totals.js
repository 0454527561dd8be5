import Big from 'big.js';
import {
  allocateAmount,
  calculatePercentage,
  roundToMinorUnits,
} from './money';
import { groupBy, sumBy } from './objects';
import { BILLING_PERIODS } from './proposal';
import { calculateTaxBreakdown } from './taxes';

/** Returns the line's `gross` and `net`, before and after its discount, in minor units, rounded half-up. */
export function calculateLineTotal({ quantity, unitPrice, discountPct }) {
  const exactGross = Big(quantity).times(unitPrice);
  const gross = roundToMinorUnits(exactGross);
  if (discountPct === '0') return { gross, net: gross };

  const discountAmount = calculatePercentage(exactGross, discountPct);
  return { gross, net: roundToMinorUnits(exactGross.minus(discountAmount)) };
}

export function calculateLineNet(lineItem) {
  return calculateLineTotal(lineItem).net;
}

export function isLineCounted({ id, isOptional }, selectedLineItemIds) {
  return !isOptional || selectedLineItemIds.includes(id);
}

/** Returns the sum of the installments' percentages as a decimal string. */
export function sumInstallmentPercents(installments) {
  return installments
    .reduce((sum, { percent }) => sum.plus(percent), Big(0))
    .toFixed();
}

function sumNets(pricedLines = []) {
  return sumBy(pricedLines, line => line.net);
}

function calculateOverallDiscount(
  { overallDiscountPct, overallDiscountAmount },
  subtotal,
) {
  if (overallDiscountPct) {
    return roundToMinorUnits(calculatePercentage(subtotal, overallDiscountPct));
  }
  return Math.min(overallDiscountAmount ?? 0, subtotal);
}

function calculateAmounts(proposal, pricedLines, appliedDiscountAmount) {
  const subtotal = sumNets(pricedLines);
  const grossTotal = sumBy(pricedLines, line => line.gross);
  const taxBreakdown = calculateTaxBreakdown(
    proposal,
    pricedLines,
    appliedDiscountAmount,
  );
  const taxTotal = sumBy(taxBreakdown, tax => tax.taxAmount);
  const addedTax = proposal.pricesIncludeTax ? 0 : taxTotal;
  return {
    subtotal,
    discountTotal: grossTotal - subtotal,
    appliedDiscountAmount,
    taxTotal,
    total: subtotal - appliedDiscountAmount + addedTax,
    taxBreakdown,
  };
}

function calculateSectionSubtotals({ sections = [] }, pricedLines) {
  const linesBySectionId = groupBy(
    pricedLines,
    line => line.lineItem.sectionId,
  );
  return Object.fromEntries(
    sections.map(({ id }) => [id, sumNets(linesBySectionId.get(id))]),
  );
}

/** A schedule whose percentages do not sum to 100 has no amounts. */
function calculateInstallmentAmounts({ installments = [] }, total) {
  if (sumInstallmentPercents(installments) !== '100') return [];
  return allocateAmount(
    total,
    installments.map(({ percent }) => percent),
  );
}

/**
 * Returns every figure of a proposal, in minor units. An optional line counts
 * only when its id is in `selectedLineItemIds`. Each entry of `recurringTotals`
 * has a `billingPeriod` and the same amounts as the one-time totals.
 */
export function calculateTotals(proposal, selectedLineItemIds = []) {
  const pricedLines = proposal.lineItems
    .filter(lineItem => isLineCounted(lineItem, selectedLineItemIds))
    .map(lineItem => {
      const { gross, net } = calculateLineTotal(lineItem);
      return { lineItem, gross, net };
    });
  const linesByPeriod = groupBy(
    pricedLines,
    line => line.lineItem.billingPeriod ?? null,
  );

  const oneTimeLines = linesByPeriod.get(null) ?? [];
  const discountAmount = calculateOverallDiscount(
    proposal,
    sumNets(oneTimeLines),
  );
  const amounts = calculateAmounts(proposal, oneTimeLines, discountAmount);

  return {
    ...amounts,
    sectionSubtotals: calculateSectionSubtotals(proposal, oneTimeLines),
    recurringTotals: BILLING_PERIODS.filter(period =>
      linesByPeriod.has(period),
    ).map(billingPeriod => ({
      billingPeriod,
      ...calculateAmounts(proposal, linesByPeriod.get(billingPeriod), 0),
    })),
    installmentAmounts: calculateInstallmentAmounts(proposal, amounts.total),
  };
}

/** True when everything charged recurs, so there is no overall discount or payment schedule. */
export function isRecurringOnly(totals) {
  return totals.subtotal === 0 && totals.recurringTotals.length > 0;
}

/**
 * Returns what stands wherever "the total" is shown, as `{ amount, billingPeriod }`
 * entries: the one-time total, or one entry per period when everything recurs.
 */
export function getDisplayTotals(totals) {
  if (!isRecurringOnly(totals))
    return [{ amount: totals.total, billingPeriod: null }];
  return totals.recurringTotals.map(({ total, billingPeriod }) => ({
    amount: total,
    billingPeriod,
  }));
}

/** Returns the figures that a proposal's row keeps for lists and aggregates. */
export function toStoredTotals(totals) {
  const { subtotal, discountTotal, taxTotal, total } = totals;
  return {
    subtotal,
    discountTotal,
    taxTotal,
    total,
    displayTotals: getDisplayTotals(totals),
  };
}
