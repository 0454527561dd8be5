import { groupBy, sumBy } from '../../../domain/objects';
import { isRecurringOnly } from '../../../domain/totals';
import { html } from '../../html';
import { isolateText } from '../../userText';
import { createColumns } from './columns';
import { buildLineRow } from './lineRow';
import { buildTotals } from './totals';

/** In rem. Wider figures go under the description, which would have no room beside them. */
const MAX_INLINE_FIGURES_WIDTH = 36;

function buildCell({ width, canWrap }, text) {
  // A cell preserves line breaks, so Prettier must add none.
  // prettier-ignore
  return canWrap
    ? html`<div class="figure wrapping" style="width:${width}rem" dir="auto">${text}</div>`
    : html`<div class="figure non-wrapping" style="width:${width}rem">${text}</div>`;
}

function buildSectionHeading({ id, title }, { totals, formatAmount }) {
  // A section's subtotal covers one-time lines only.
  const subtotal =
    !isRecurringOnly(totals) && formatAmount(totals.sectionSubtotals[id]);
  return html`<div class="section-heading">
    <h3>${isolateText(title)}</h3>
    <div class="figure">${subtotal}</div>
  </div>`;
}

function buildRows(lineItems, columns, context) {
  const lineItemsBySectionId = groupBy(lineItems, ({ sectionId }) => sectionId);
  return [...lineItemsBySectionId].flatMap(([sectionId, sectionLineItems]) => {
    const section = context.proposal.sections.find(
      ({ id }) => id === sectionId,
    );
    return sectionLineItems.map((lineItem, index) => {
      const heading =
        index === 0 && section && buildSectionHeading(section, context);
      const cells = columns.map(column =>
        buildCell(column, column.textsByLineItem.get(lineItem)),
      );
      return buildLineRow({ lineItem, cells, heading }, context);
    });
  });
}

/**
 * Prints `lineItems` by section, then the totals. WebKit splits table rows across
 * pages, so the lines are blocks in one cell; the table is there to repeat its header.
 */
export function buildLineTable(lineItems, context) {
  const { t } = context;
  const heading = html`<h2 class="list-heading">${t('document.pricing')}</h2>`;
  if (lineItems.length === 0) {
    return html`<section class="unbreakable">
      ${heading} ${buildTotals(context)}
    </section>`;
  }

  const columns = createColumns(lineItems, context);
  const isStacked =
    sumBy(columns, ({ width }) => width) > MAX_INLINE_FIGURES_WIDTH;
  return html`<section class="pricing ${isStacked && 'stacked'}">
    <div class="keep-with-next">${heading}</div>
    <table>
      <thead>
        <tr>
          <td>
            <div class="cells column-titles overline">
              <div class="description">
                ${t('document.columns.description')}
              </div>
              ${columns.map(column => buildCell(column, column.title))}
            </div>
          </td>
        </tr>
      </thead>
      <tbody>
        <tr>
          <td>
            ${buildRows(lineItems, columns, context)} ${buildTotals(context)}
          </td>
        </tr>
      </tbody>
    </table>
  </section>`;
}
