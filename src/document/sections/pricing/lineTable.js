import { groupBy, sumBy } from '../../../domain/objects';
import { isRecurringOnly } from '../../../domain/totals';
import { css, html } from '../../html';
import { isolateText, isUnbreakableText } from '../../userText';
import { createColumns } from './columns';
import { attachTotals, buildCells, buildLineRow } from './lineRow';
import { buildTotals } from './totals';

/** In rem. Wider figures go under the description, which would have no room beside them. */
const MAX_INLINE_FIGURES_WIDTH = 36;

/** Declares each column's width once, instead of on every figure. */
function buildColumnStyles(columns) {
  const rules = columns.map(
    ({ className, width }) => css`
      .${className} {
        width: ${width}rem;
      }
    `,
  );
  return html`<style>
    ${rules}
  </style>`;
}

function buildFigure({ className, canWrap }, text) {
  // A figure preserves line breaks, so Prettier must add none.
  // prettier-ignore
  return canWrap
    ? html`<div class="figure wrapping ${className}" dir="auto">${text}</div>`
    : html`<div class="figure ${className}">${text}</div>`;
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
      const figures = columns.map(column =>
        buildFigure(column, column.textsByLineItem.get(lineItem)),
      );
      return buildLineRow({ lineItem, figures, heading }, context);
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
  const totals = buildTotals(context);
  if (lineItems.length === 0) {
    return html`<section class="unbreakable">${heading} ${totals}</section>`;
  }

  const columns = createColumns(lineItems, context);
  const isStacked =
    sumBy(columns, ({ width }) => width) > MAX_INLINE_FIGURES_WIDTH;
  // A single row stays with both the heading and the totals, so the section moves whole.
  const isUnbreakable =
    lineItems.length === 1 && isUnbreakableText(lineItems[0].details);
  const columnTitles = buildCells(
    t('document.columns.description'),
    columns.map(column => buildFigure(column, column.title)),
  );
  const rows = buildRows(lineItems, columns, context);
  const body = isUnbreakable
    ? [rows, totals]
    : attachTotals(rows, lineItems, totals);
  return html`<section
    class="pricing ${isStacked && 'stacked'} ${isUnbreakable && 'unbreakable'}"
  >
    ${buildColumnStyles(columns)}
    <div class="keep-with-next">${heading}</div>
    <table>
      <thead>
        <tr>
          <td class="column-titles overline">${columnTitles}</td>
        </tr>
      </thead>
      <tbody>
        <tr>
          <td>${body}</td>
        </tr>
      </tbody>
    </table>
  </section>`;
}
