import { groupBy } from '../../../domain/objects';
import { isLineCounted, isRecurringOnly } from '../../../domain/totals';
import { buildLineList } from './lineList';
import { buildLineTable } from './lineTable';
import { buildRecurringTotals } from './totals';

/** A selected option stands among the counted lines, so that each subtotal adds up on the page. */
function getLineGroup(lineItem, { totals, selectedLineItemIds }) {
  if (!isLineCounted(lineItem, selectedLineItemIds)) return 'optional';
  return lineItem.billingPeriod && !isRecurringOnly(totals)
    ? 'recurring'
    : 'counted';
}

export function buildPricing(context) {
  const { proposal, t } = context;
  const groups = groupBy(proposal.lineItems, lineItem =>
    getLineGroup(lineItem, context),
  );
  const {
    counted = [],
    recurring = [],
    optional = [],
  } = Object.fromEntries(groups);
  const recurringList = {
    title: t('document.recurringFees'),
    lineItems: recurring,
    totals: buildRecurringTotals(context),
  };
  const optionList = {
    title: t('document.options'),
    remark: t('document.notInTotal'),
    lineItems: optional,
  };
  return [
    buildLineTable(counted, context),
    buildLineList(recurringList, context),
    buildLineList(optionList, context),
  ];
}
