import { hasDiscount } from '../../../domain/lineItems';
import { html } from '../../html';
import { isolateText } from '../../userText';
import {
  hasMixedTaxRates,
  listLineTaxes,
  listLineTaxLabels,
} from './lineLabels';
import { attachTotals, buildLineRow } from './lineRow';

/** "before VAT", or null when the listed amounts are final. */
function formatTaxRemark(lineItems, { proposal, t }) {
  const taxes = lineItems.flatMap(lineItem =>
    listLineTaxes(lineItem, proposal),
  );
  if (proposal.pricesIncludeTax || taxes.length === 0) return null;

  const taxName = taxes[0].name;
  return taxName && taxes.every(({ name }) => name === taxName)
    ? t('document.beforeNamedTax', { taxName })
    : t('document.beforeTax');
}

/** "2 days × £900.00 · 10% off", without what the amount already says. */
function buildCalculation(lineItem, showsTaxes, context) {
  const { labels, formatAmount } = context;
  const showsPrice =
    Number(lineItem.quantity) !== 1 || lineItem.unit || hasDiscount(lineItem);
  const quantity = isolateText(labels.formatQuantity(lineItem));
  const terms = [
    showsPrice && html`${quantity} × ${formatAmount(lineItem.unitPrice)}`,
    hasDiscount(lineItem) && labels.formatLineDiscount(lineItem),
    ...(showsTaxes
      ? listLineTaxLabels(lineItem, context).map(isolateText)
      : []),
  ].filter(Boolean);
  return terms.map((term, index) => [index > 0 && ' · ', term]);
}

/** Prints lines that stand apart from the total, under `title`. `remark` and the markup `totals` are optional. */
export function buildLineList({ title, remark, lineItems, totals }, context) {
  if (lineItems.length === 0) return null;

  const { proposal, labels } = context;
  const remarks = [remark, formatTaxRemark(lineItems, context)].filter(Boolean);
  const heading = html`<h2 class="list-heading">
    ${title} <span class="remark">${remarks.join(', ')}</span>
  </h2>`;
  const showsTaxes = hasMixedTaxRates(proposal);
  const rows = lineItems.map((lineItem, index) => {
    const section = proposal.sections.find(
      ({ id }) => id === lineItem.sectionId,
    );
    const amount = labels.formatLineAmount(lineItem, proposal.currency);
    const figures = html`<div class="calculation">
        ${buildCalculation(lineItem, showsTaxes, context)}
      </div>
      <div class="figure">${amount}</div>`;
    return buildLineRow(
      {
        lineItem,
        figures,
        remark: section?.title,
        heading: index === 0 && heading,
      },
      context,
    );
  });
  return html`<section class="line-list">
    ${attachTotals(rows, lineItems, totals)}
  </section>`;
}
