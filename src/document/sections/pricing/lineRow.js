import { html } from '../../html';
import {
  buildHeadedText,
  isolateText,
  isUnbreakableText,
} from '../../userText';

/** Drawn, because the fonts of the two platforms disagree about ☐ and ☑. */
function buildCheckbox(isChecked) {
  return html`<svg class="checkbox" viewBox="0 0 12 12">
    <rect x="0.6" y="0.6" width="10.8" height="10.8" rx="2.4" />
    ${isChecked && html`<path class="check-mark" d="M3.2 6.2l2 2 3.6-4.2" />`}
  </svg>`;
}

function buildRemark(text) {
  return text && [' ', html`<span class="remark">${isolateText(text)}</span>`];
}

/** Prints `description` beside the markup `figures`, for a line item or the column titles. */
export function buildCells(description, figures) {
  // The description preserves white space, so Prettier must add none.
  // prettier-ignore
  return html`<div class="cells"><div class="description" dir="auto">${description}</div>${figures}</div>`;
}

/**
 * Prints one line item. `figures` is markup, `remark` is text beside its
 * description, and `heading` is markup that stays on its page.
 */
export function buildLineRow({ lineItem, figures, remark, heading }, context) {
  const { id, description, details, isOptional } = lineItem;
  const isSelected = isOptional && context.selectedLineItemIds.includes(id);
  const label = [
    isOptional && buildCheckbox(isSelected),
    description,
    buildRemark(remark),
    isSelected && buildRemark(context.t('document.selectedOption')),
  ];
  return html`<div
    class="row ${isUnbreakableText(details) && 'unbreakable'} ${isOptional && 'optional'}"
  >
    ${buildHeadedText([heading, buildCells(label, figures)], details)}
  </div>`;
}

/**
 * Prints the `rows` of `lineItems`, then the markup `totals`. WebKit ignores
 * `break-before: avoid`, so the totals share a block with the last row, unless that row may split.
 */
export function attachTotals(rows, lineItems, totals) {
  if (!isUnbreakableText(lineItems.at(-1).details)) return [rows, totals];
  return [
    rows.slice(0, -1),
    html`<div class="unbreakable">${rows.at(-1)} ${totals}</div>`,
  ];
}
