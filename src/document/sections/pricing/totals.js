import { html } from '../../html';
import { buildPlainText } from '../../userText';

function buildTotalsRow({ label, value }, className) {
  return html`<div class="totals-row ${className}">
    <div class="totals-label">${label}</div>
    <div class="totals-value">${value}</div>
  </div>`;
}

function buildTotalsRows(totals, totalClassName, { proposal, labels, t }) {
  const breakdownRows = labels.listBreakdownRows(proposal, totals);
  const totalRow = {
    label: t('labels.total'),
    value: labels.formatTotal(totals, proposal.currency),
  };
  // A subtotal with no discount or tax after it would only repeat the total.
  return [
    breakdownRows.length > 1 &&
      breakdownRows.map(row => buildTotalsRow(row, 'breakdown')),
    buildTotalsRow(totalRow, totalClassName),
  ];
}

export function buildTotals(context) {
  const { proposal, totals, labels } = context;
  const recurringNotes = labels
    .listRecurringNotes(proposal, totals)
    .map(note => html`<p class="recurring-note">${note}</p>`);
  return html`<div class="totals-block">
    <div class="totals">
      ${buildTotalsRows(totals, 'grand-total', context)} ${recurringNotes}
    </div>
    ${
      proposal.taxNote &&
      html`<div class="tax-note">${buildPlainText(proposal.taxNote)}</div>`
    }
  </div>`;
}

/** Shows how taxed recurring lines reach each amount that follows the grand total. */
export function buildRecurringTotals(context) {
  const { recurringTotals } = context.totals;
  if (recurringTotals.every(({ taxTotal }) => taxTotal === 0)) return null;

  const rows = recurringTotals.map(periodTotals =>
    buildTotalsRows(
      { subtotal: 0, recurringTotals: [periodTotals] },
      'recurring-total',
      context,
    ),
  );
  return html`<div class="totals-block">
    <div class="totals">${rows}</div>
  </div>`;
}
