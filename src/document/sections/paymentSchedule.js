import { isRecurringOnly } from '../../domain/totals';
import { html } from '../html';
import { isolateText } from '../userText';

export function buildPaymentSchedule(context) {
  const { proposal, totals, formatter, formatAmount, t } = context;
  if (totals.installmentAmounts.length === 0 || isRecurringOnly(totals)) {
    return null;
  }

  const rows = proposal.installments.map(
    ({ label, percent }, index) =>
      html`<tr>
        <td>${isolateText(label)}</td>
        <td class="figure">${formatter.formatPercent(percent)}</td>
        <td class="figure">
          ${formatAmount(totals.installmentAmounts[index])}
        </td>
      </tr>`,
  );
  return html`<section class="unbreakable">
    <h2 class="list-heading">${t('document.paymentSchedule')}</h2>
    <table class="schedule">
      ${rows}
    </table>
  </section>`;
}
